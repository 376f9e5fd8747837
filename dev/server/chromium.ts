import which from 'which';

// The headless shell opens a page in half the time, because it builds no browser window.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Launch options for the Chromium that is already installed. */
export function findChromium(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to where it is.');
  return { executablePath };
}
