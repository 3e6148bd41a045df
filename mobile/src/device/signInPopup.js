/** On a phone the sign-in page returns to the app by a link, and never loads it in a popup. */
export const answerOpener = () => false;
