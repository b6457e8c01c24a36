import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

export const BROWSER_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

const findChromiumOnPath = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));

/** Returns Playwright's launch options for the system's Chromium. */
export const getLaunchOptions = () => {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromiumOnPath();
  if (executablePath === undefined) {
    throw new Error('Cannot find Chromium: add it to PATH, or set CHROMIUM_PATH to its executable');
  }
  // Without hinting, text is as wide as on a phone.
  return { executablePath, args: ['--font-render-hinting=none'] };
};
