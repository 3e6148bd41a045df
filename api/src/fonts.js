import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const read = (path) => readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${path}.ttf`));

/** The app's own typefaces, for the sign-in page and for papers, whose built-in Helvetica has no ₹. */
export const FONTS = {
  regular: read('ibm-plex-sans/400Regular/IBMPlexSans_400Regular'),
  bold: read('ibm-plex-sans/700Bold/IBMPlexSans_700Bold'),
  mono: read('jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold'),
};
