// Apple's map needs no key, so iOS leaves the outlines out of its bundle.
export { SystemMap as default } from './SystemMap';
