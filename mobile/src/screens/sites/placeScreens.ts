// One module, so that all that searches or maps places loads together and none of it at launch.
export { DarkerNearbyScreen } from '../darkness/DarkerNearbyScreen';
export { AddLocationScreen } from './AddLocationScreen';
