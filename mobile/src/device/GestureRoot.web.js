// A browser handles its own gestures, so the library stays out of its bundle.
export { Fragment as GestureRoot } from 'react';
