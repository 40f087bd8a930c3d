import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** Returns the executable named by `CHROMIUM_PATH`, or else one on `PATH`. */
export function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath) {
      return executablePath;
    }
  }
  const cause = configuredPath
    ? `CHROMIUM_PATH is not an executable: ${configuredPath}.`
    : 'Chromium was not found on PATH.';
  throw new Error(
    `${cause} Install Chromium (on Debian: apt install chromium), or set ` +
      'CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
}

/** Launches a headless browser that the caller closes. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
