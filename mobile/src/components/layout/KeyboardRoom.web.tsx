// A browser makes room for the keyboard by itself.
export { Fragment as KeyboardRoom } from 'react';
