import { runCommand, SettingsError } from '../api/src/settings.js';
import { findChromium } from './support/chromium.js';
import { scratchSpace } from './support/station.js';

await runCommand(async () => {
  await (await scratchSpace()).discard();
  if (!findChromium())
    throw new SettingsError('Chromium was not found. Put it on PATH, or name its program in CHROMIUM_PATH.');
});
