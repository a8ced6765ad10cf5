export { OutlineMap as default } from './OutlineMap';
