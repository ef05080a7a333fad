import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** The browser named in `CHROMIUM_PATH`, or the first on PATH, or else the installed Google Chrome. */
export function chromiumOptions() {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const candidates = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    // The browser's own background requests would leave the machine too.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1', '--disable-gpu'],
  };
}

export const launchChromium = () => chromium.launch(chromiumOptions());
