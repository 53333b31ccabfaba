import { ActionSheetIOS, Alert } from 'react-native';
import { dialogs } from './dialogs';

const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
const sheetSpy = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
const confirmation = { title: 'Unpair Van?', message: 'Presses stop.', confirmLabel: 'Unpair' };

function getAlertButton(label) {
  const [, , buttons] = alertSpy.mock.lastCall;
  return buttons.find((button) => button.text === label);
}

test('an alert resolves when OK is pressed', async () => {
  const result = dialogs.showAlert({ title: 'Not saved', message: 'Try again.' });

  getAlertButton('OK').onPress();

  await expect(result).resolves.toBeUndefined();
});

test.each([
  ['Unpair', true],
  ['Cancel', false],
])('pressing %s in a confirmation resolves to %s', async (label, expectedResult) => {
  const result = dialogs.confirmAction(confirmation);

  getAlertButton(label).onPress();

  await expect(result).resolves.toBe(expectedResult);
});

test('a destructive confirmation has a destructive button', () => {
  dialogs.confirmAction({ ...confirmation, isDestructive: true });

  expect(getAlertButton('Unpair').style).toBe('destructive');
});

test.each([
  ['Single press', 0],
  ['Hold', 1],
  ['Cancel', null],
])('choosing %s in an action sheet resolves to %s', async (label, expectedResult) => {
  const result = dialogs.chooseOption({ title: 'Test fire', labels: ['Single press', 'Hold'] });
  const [{ options }, handleSelection] = sheetSpy.mock.lastCall;

  handleSelection(options.indexOf(label));

  await expect(result).resolves.toBe(expectedResult);
});
