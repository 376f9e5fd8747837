import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launch options for the Chromium that is already installed. */
export function findChromium(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to where it is.');
  return { executablePath };
}
