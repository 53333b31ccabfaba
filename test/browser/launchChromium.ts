import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => executableNames.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) throw new Error(`None of ${executableNames.join(', ')} is on PATH`);
  return chromium.launch({
    executablePath,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
  });
}
