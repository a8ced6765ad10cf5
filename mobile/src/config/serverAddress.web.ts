export const SERVER_ADDRESS = window.location.origin;
