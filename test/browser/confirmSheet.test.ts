import { createSetupCodeText } from '../support/setupCodes';
import { launchChromium } from './launchChromium';
import { previewTimeoutMs, startPreview } from './spawnPreview';

const viewport = { width: 320, height: 568 };
const text = createSetupCodeText({
  url: `https://${'subdomain.'.repeat(10)}example/button`,
  ev: ['single', 'hold'],
  token_header_name: 'X-Api-Key',
  headers: { 'X-Gateway-Secret': 'gateway-secret' },
  body_template: { text: '{{event}}' },
  accept_redirect: 'done.example',
  ttl_seconds: 60,
  retry_until_expiry: true,
  send_single_on_release: true,
  preconnect_path: '/health',
  button_name: 'W'.repeat(40),
  send_test_on_confirm: true,
});

test(
  'Confirm needs no scrolling on a small phone, for a code with every option',
  async () => {
    const [browser, preview] = await Promise.all([launchChromium(), startPreview()]);
    try {
      const page = await browser.newPage({ viewport });
      const findButton = (name) => page.getByRole('button', { name, exact: true });
      await page.goto(preview.appUrl);
      await findButton('Scan setup code').click();
      await preview.client.showCode({ text });
      await page.getByText('Send presses to').waitFor();
      await findButton('Pair button').click();
      await preview.client.holdNewButton();
      await findButton('Continue').click();

      const { y, height } = await findButton('Confirm').boundingBox();

      expect(y + height).toBeLessThanOrEqual(viewport.height);
    } finally {
      await Promise.all([browser.close(), preview.stopPreview()]);
    }
  },
  previewTimeoutMs,
);
