export const loadCanvas = () => import('./NightCanvas');
