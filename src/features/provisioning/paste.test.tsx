import { screen } from '@testing-library/react-native';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import {
  createSetupCodeText,
  defaultSetupCodeFields,
  tamperWithSetupCode,
} from '../../../test/support/setupCodes';

const codeText = createSetupCodeText(
  { ver: 2, k: 'next-key', button_name: 'Blue van' },
  defaultSetupCodeFields.k,
);
// Only the stored key can show that the line break stands for a space.
const mailText = `Here is your code:\r\n> ${codeText.replace(' ', '\r\n> ')}\r\nThanks`;

let app: ScreenFixture;
beforeEach(async () => {
  app = new ScreenFixture();
  await app.seedBoundButton();
  await app.openApp('/scan');
});

async function pasteText(text) {
  app.phone.system.readClipboard.mockResolvedValue(text);
  await app.tapControl('Paste code');
}

test('a code that is pasted from a mail is saved', async () => {
  await pasteText(mailText);

  await app.tapControl('Confirm');

  expect(await app.listSavedButtons()).toMatchObject([{ binding: { bindingVersion: 2 } }]);
});

test('the same mail in a QR code is not accepted', async () => {
  await app.showCodeToCamera(mailText);

  expect(screen.getByText('Setup code not accepted')).toBeVisible();
});

test.each([
  ['an altered code', tamperWithSetupCode(codeText, { ver: 3 }), /altered\. Use Choose photo/],
  ['a truncated code', codeText.slice(0, 100), /incomplete.* Use Choose photo/],
  ['other text', 'See you at 8', /^The copied text isn't a setup code.* use Choose photo/],
])('pasting %s suggests Choose photo', async (_description, text, expectedMessage) => {
  await pasteText(text);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test.each([
  ['Several setup codes in this text', `${codeText}\n${createSetupCodeText()}`],
  ['The copied text is too long', codeText.padEnd(32_769)],
])('the alert "%s" opens no sheet', async (expectedTitle, text) => {
  await pasteText(text);

  expect(app.phone.dialogs.showAlert.mock.lastCall[0].title).toBe(expectedTitle);
  expect(screen).toHavePathname('/scan');
});
