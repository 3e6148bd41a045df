import { createTurns } from '../offline/turns.js';

/** A phone runs one copy of the app, so there is nobody else to wait for or to hear from. */
export const exclusively = createTurns();

export const onSavedElsewhere = () => () => {};
