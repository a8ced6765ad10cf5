// Tests that need a process start the built server, which loads in a fifth of the source's time.
export { buildServer as setup } from '../../../scripts/build/targets.mjs';
