import { fork } from 'node:child_process';
import path from 'node:path';
import { findFreePort } from '../../test/support/findFreePort';
import { waitUntil } from '../../test/support/waitUntil';

const startTimeoutMs = 120_000;

/** Without these, Expo uses the network and writes a tsconfig.json into `dev/`. */
const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

/** Requests the bundle that `page` loads, so that the first visit does not wait for Metro. */
async function buildBundle(page: Response): Promise<void> {
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!bundlePath) throw new Error(`Metro answered with status ${page.status} and no bundle`);
  await (await fetch(new URL(bundlePath, page.url))).arrayBuffer();
}

/** Runs `expo start` on `dev/`, and resolves to the app's URL once its bundle is built. */
export async function startMetro(panelUrl: string): Promise<string> {
  const port = await findFreePort();
  const appUrl = `http://127.0.0.1:${port}`;
  const expo = fork(
    path.join(__dirname, 'expoCli.js'),
    ['start', path.dirname(__dirname), '--web', '--localhost', '--port', String(port)],
    {
      env: { ...process.env, ...expoEnvironment, EXPO_PUBLIC_PANEL_HOST: new URL(panelUrl).host },
      execArgv: [],
      // Standard output would show Metro's own address. Errors go to standard error.
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    },
  );

  // Expo's startup notices are shown only if it fails to start.
  let startupOutput = '';
  let isListening = false;
  expo.stderr?.setEncoding('utf8').on('data', (text: string) => {
    if (isListening) process.stderr.write(text);
    else startupOutput += text;
  });
  expo.on('close', (exitCode) => {
    if (!isListening) process.stderr.write(startupOutput);
    process.exit(exitCode ?? 1);
  });

  const page = await waitUntil(() => fetch(appUrl).catch(() => null), startTimeoutMs);
  isListening = true;
  await buildBundle(page);
  return appUrl;
}
