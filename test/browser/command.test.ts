import { LocalEndpoint } from '../../dev/server/LocalEndpoint';
import { waitUntil } from '../support/waitUntil';
import { previewTimeoutMs, spawnPreview, startPreview } from './spawnPreview';

jest.setTimeout(previewTimeoutMs);

function expectOneLineError({ exitCode, standardOutput, standardError }, expectedText) {
  expect({ exitCode, standardOutput, errorLines: standardError.trimEnd().split('\n') }).toEqual({
    exitCode: 1,
    standardOutput: '',
    errorLines: [expect.stringContaining(expectedText)],
  });
}

function isConnectionRefused(url) {
  return fetch(url.replace('https:', 'http:')).then(
    () => false,
    (error) => error.cause?.code === 'ECONNREFUSED',
  );
}

test('a busy port gets a one-line error', async () => {
  const otherServer = new LocalEndpoint();
  await otherServer.startServer();
  const { port } = new URL(otherServer.getUrl());

  const result = await spawnPreview(['--port', port]).closed;
  await otherServer.stopServer();

  expectOneLineError(result, `Port ${port} is in use`);
});

test.each(['http', '65536'])('the port %s gets a one-line error', async (port) => {
  expectOneLineError(await spawnPreview(['--port', port]).closed, 'from 0 to 65535');
});

test('--native without Swift gets a one-line error', async () => {
  const { closed } = spawnPreview(['--native', '--port', '0'], { ...process.env, PATH: '' });

  expectOneLineError(await closed, 'needs Swift');
});

test('a successful start prints one address', async () => {
  const { panelUrl, stopPreview } = await startPreview();

  const { standardOutput, standardError } = await stopPreview();

  expect(`${standardOutput}${standardError}`.match(/https?:\S+/g)).toEqual([panelUrl]);
});

test.each(['SIGINT', 'SIGTERM', 'SIGKILL'])('%s stops every server', async (signal) => {
  const { panelUrl, appUrl, endpointUrl, stopPreview } = await startPreview();

  await stopPreview(signal);

  for (const url of [panelUrl, appUrl, endpointUrl]) {
    await expect(waitUntil(() => isConnectionRefused(url))).resolves.toBe(true);
  }
});
