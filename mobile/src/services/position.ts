/**
 * The device's position. `getPositionAccess` never prompts; `requestPositionAccess` prompts if it
 * must, and resolves with the answer; `getCurrentPosition` rejects with a `PositionError`.
 */
export { getCurrentPosition, getPositionAccess, requestPositionAccess } from './positionAccess';
export { isDenial, PositionError, type PositionAccess } from './positionFix';
