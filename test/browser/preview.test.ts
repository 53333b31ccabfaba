import path from 'node:path';
import { launchChromium } from './launchChromium';
import { previewTimeoutMs, startPreview } from './spawnPreview';

let preview;
let browser;
let page;
let app;

beforeAll(async () => {
  browser = await launchChromium();
  preview = await startPreview();
}, previewTimeoutMs);
afterAll(() => Promise.all([browser?.close(), preview?.stopPreview()]));

beforeEach(async () => {
  await preview.client.deleteAllData();
  await preview.client.updateControls({ isNetworkOn: true, statusCode: 200 });
  page = await browser.newPage({ viewport: { width: 1366, height: 892 } });
  app = page.frameLocator('iframe');
  await page.goto(preview.panelUrl);
});
afterEach(() => page.close());

function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

function readAppText(text) {
  return app.getByText(text).filter({ visible: true }).first().innerText();
}

function saveScreenshot(name) {
  return page.screenshot({ path: path.join(__dirname, '../../screenshots', `${name}.png`) });
}

async function pairAndShowCode(codeLabel) {
  await clickButton(app, 'Pair button');
  await clickButton(page, 'Hold a new button for 7 s');
  await app.getByRole('textbox', { name: 'Name' }).fill('Van');
  await clickButton(app, 'Scan setup code');
  await clickButton(page, codeLabel);
}

test('a tampered code is not accepted', async () => {
  await pairAndShowCode('Tampered code');

  expect(await readAppText('not accepted')).toBe('Setup code not accepted');
  await saveScreenshot('tampered-code');
});

describe('after pairing "Van" and confirming a valid code', () => {
  beforeEach(async () => {
    await pairAndShowCode('Valid code');
    await clickButton(app, 'Confirm');
    await app.getByRole('button', { name: 'Test fire' }).first().waitFor();
  });

  test('a press shows its POST in the panel', async () => {
    await clickButton(page, 'Press');

    const request = page.getByRole('log').getByText('"event":"single"');
    expect(await request.innerText()).toMatch(/^POST \/hook\n.*Bearer .*"button_name":"Van"/s);
    await saveScreenshot('delivered-press');
  });

  test('a page reload keeps the button', async () => {
    await page.reload();

    expect(await readAppText('Van')).toBe('Van');
    await saveScreenshot('home');
  });

  test('a press is queued while the network is off', async () => {
    await page.getByRole('switch', { name: 'Network' }).uncheck();

    await clickButton(page, 'Double press');

    expect(await readAppText('Queued')).toContain('Queued');
    await saveScreenshot('queued-press');
  });

  test('a press that gets status 500 is retried', async () => {
    await page.getByLabel('Endpoint status code').fill('500');
    await clickButton(page, 'Press');
    await readAppText('1 press waiting');

    await page.getByLabel('Endpoint status code').fill('200');

    expect(await readAppText('getting through')).toBe('Presses are getting through');
  });

  test('a failed press shows its notification in the panel', async () => {
    await page.getByLabel('Endpoint status code').fill('401');

    await clickButton(page, 'Press');

    const title = page
      .getByRole('log', { name: 'Notifications' })
      .getByRole('heading', { level: 3 });
    expect(await title.innerText()).toBe('Press not delivered');
  });

  test('a press gets the status code that is set in the panel', async () => {
    await page.getByLabel('Endpoint status code').fill('401');

    await clickButton(page, 'Hold');

    expect(await readAppText('refused the token')).toContain('The server refused the token');
    await saveScreenshot('failed-press');
  });
});
