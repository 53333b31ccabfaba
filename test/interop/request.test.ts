import { unescapeBuffer } from 'node:querystring';
import * as fc from 'fast-check';
import { requestBodyFields } from '../../src/setup-code';
import { buttonId, serial } from '../contract/RelayFixture';
import { readCodeBlocks } from '../docs/markdown';
import { createSetupCodeText, verifyFields } from '../support/setupCodes';
import { InteropFixture } from './InteropFixture';

// TypeScript validates a code, and Swift builds its request. These tests check that they agree.

const fixture = new InteropFixture();
beforeEach(() => fixture.setUpWithoutTls());
afterEach(() => fixture.tearDown());

/** Binds the button, presses it, and resolves to the request that arrives. */
async function receiveRequest(codeText, buttonName) {
  await fixture.bindButton(codeText, buttonName);
  expect(await fixture.pressAndWaitForResult()).toMatchObject({ status: 'delivered' });
  return fixture.endpoint.requests.pop();
}

async function receiveBody(template, buttonName) {
  const codeText = createSetupCodeText({ url: fixture.endpoint.getUrl(), body_template: template });
  return JSON.parse((await receiveRequest(codeText, buttonName)).body);
}

describe('the URL', () => {
  test.each([
    'https://LOCALHOST:PORT',
    'https://ｌｏｃａｌｈｏｓｔ:PORT',
    'https://%6cocalhost:PORT',
    'https://0x7f.1:PORT',
    'https://2130706433:PORT',
    'https://127。0。0。1:PORT',
    'https:\\\\127.0.0.1:0PORT',
    'https://@127.0.0.1:PORT',
    'https://127.0.0.1:PORT\\@localhost:PORT',
    'https://127.0.0.1:PORT#@localhost:PORT',
    'https://127.0.0.1:PORT?@localhost:PORT',
  ])('%s is sent to the host that the app shows', async (urlPattern) => {
    const url = urlPattern.replaceAll('PORT', new URL(fixture.endpoint.getUrl()).port);

    const request = await receiveRequest(createSetupCodeText({ url }));

    expect(request.headers.host).toBe(verifyFields({ url }).setupCode.host);
  });

  test.each(['/a%2Fb//c/', '/a;b=1,2:@', '/run?sp=%2Ftriggers%2frun&sig=a+b%3D&empty=&flag'])(
    'with the path and query %s arrives byte for byte',
    async (requestTarget) => {
      const url = new URL(fixture.endpoint.getUrl()).origin + requestTarget;

      expect((await receiveRequest(createSetupCodeText({ url }))).url).toBe(requestTarget);
    },
  );

  test("with any path and query decodes to the same bytes as a browser's request", async () => {
    const units = fc.constantFrom(...'a1 !"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~ü😀\0', '%2F', '%ff');
    const property = fc.asyncProperty(fc.string({ unit: units, size: 'medium' }), async (text) => {
      const url = `${fixture.endpoint.getUrl()}/${text}`;
      const { pathname, search } = new URL(url);

      const request = await receiveRequest(createSetupCodeText({ url }));

      expect(unescapeBuffer(request.url)).toEqual(unescapeBuffer(pathname + search));
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('the headers', () => {
  test('carry any valid name and value', async () => {
    const names = fc.stringMatching(/^x[\w!#$%&'*+.^`|~-]*$/);
    const property = fc.asyncProperty(names, fc.string(), async (name, value) => {
      const fields = { url: fixture.endpoint.getUrl(), headers: { [name]: value } };

      const { headers } = await receiveRequest(createSetupCodeText(fields));

      expect(headers[name.toLowerCase()]).toBe(value.trim());
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('the body', () => {
  test('has the fields of the documented example by default', async () => {
    const exampleBody = JSON.parse(readCodeBlocks('webhook.md', 'http')[0].split('\n\n')[1]);

    expect(Object.keys(await receiveBody())).toEqual(Object.keys(exampleBody));
  });

  test('of a test fire fills each documented placeholder', async () => {
    const template = Object.fromEntries(requestBodyFields.map(({ name }) => [name, `{{${name}}}`]));
    await fixture.bindButton(
      createSetupCodeText({ url: fixture.endpoint.getUrl(), body_template: template }),
    );

    const { event } = await fixture.relay.sendTestEvent(buttonId, 'hold');

    expect(JSON.parse(fixture.endpoint.requests[0].body)).toEqual({
      event: 'test',
      button_serial: serial,
      button_name: 'Van',
      occurred_at: event.occurredAt,
      event_id: event.id,
      battery: '100',
      button_number: '',
      test_event: 'hold',
    });
  });

  test('equals any accepted template that has no placeholder', async () => {
    const templates = fc
      .json({ stringUnit: 'binary' })
      .map((json) => ({ value: JSON.parse(json) }))
      .filter((template) => verifyFields({ body_template: template }).isAccepted);
    const property = fc.asyncProperty(templates, async (template) => {
      expect(await receiveBody(template)).toEqual(template);
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('changes only the placeholders of any accepted text', async () => {
    const texts = fc
      .string({ unit: fc.constantFrom('{', '}', '{{', '}}', 'a', '\u0301', '😀', '{{event}}') })
      .filter((text) => verifyFields({ body_template: { text } }).isAccepted);
    const property = fc.asyncProperty(texts, async (text) => {
      expect(await receiveBody({ text })).toEqual({ text: text.replaceAll('{{event}}', 'single') });
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe.each(['"}, @everyone', '<!channel> {{event_id}}'])('a button named %s', (buttonName) => {
  async function receivePresetBody(presetName) {
    const codeText = fixture.createCode(fixture.endpoint.getUrl(), ['--preset', presetName]);
    return JSON.parse((await receiveRequest(codeText, buttonName)).body);
  }

  test('is only in a plain_text object with the Slack preset', async () => {
    expect(await receivePresetBody('slack')).toEqual({
      text: `Button ${serial}: single`,
      blocks: [
        {
          type: 'section',
          text: { type: 'plain_text', text: `${buttonName}: single`, emoji: false },
        },
      ],
    });
  });

  test('is sent with mentions turned off with the Discord preset', async () => {
    expect(await receivePresetBody('discord')).toEqual({
      content: `${buttonName}: single`,
      allowed_mentions: { parse: [] },
    });
  });
});
