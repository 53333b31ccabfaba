import { getDeliveryStatus } from './deliveryStatus';

const healthyPhone = { bluetoothState: 'poweredOn', storageError: null, isOnline: true };
const healthyButton = {
  name: 'Van',
  binding: { updatedAt: '2027-01-02T00:00:00.000Z' },
  connectionState: 'connected',
  isPairingLost: false,
  areSecretsMissing: false,
  pendingCount: 0,
  waitReason: null,
  lastEvent: { status: 'delivered', deliveredAt: '2027-01-03T00:00:00.000Z' },
};
const failure = {
  type: 'single',
  status: 'failed',
  errorCode: 'expired',
  occurredAt: '2027-01-03T00:00:00.000Z',
};
const earlierFailure = { ...failure, occurredAt: '2027-01-01T00:00:00.000Z' };

function getStatus(buttonChanges, phoneChanges = {}) {
  return getDeliveryStatus([{ ...healthyButton, ...buttonChanges }], {
    ...healthyPhone,
    ...phoneChanges,
  });
}

test.each([
  [{}, 'Presses are getting through', undefined],
  [{ pendingCount: 1 }, 'Sending 1 press', undefined],
  [{ pendingCount: 2, waitReason: 'tlsFailed' }, '2 presses waiting', 'internet'],
  [{ pendingCount: 2, waitReason: 'secretsMissing' }, 'Setup code missing', 'internet'],
  [{ areSecretsMissing: true }, 'Setup code missing', 'internet'],
  [{ binding: null }, 'No setup code yet', 'internet'],
  [{ lastEvent: failure }, 'Last press failed', 'internet'],
  [{ lastEvent: { ...failure, type: 'test' } }, 'Last test failed', 'internet'],
  [{ connectionState: 'connecting' }, 'Button not connected', 'bluetooth'],
  [{ isPairingLost: true }, 'Pairing lost', 'bluetooth'],
])('a button with %j has the status "%s"', (changes, expectedTitle, expectedLink) => {
  const { title, brokenLink } = getStatus(changes);

  expect([title, brokenLink]).toEqual([expectedTitle, expectedLink]);
});

test.each([
  [{ storageError: 'diskFull' }, "Presses can't be saved"],
  [{ bluetoothState: 'poweredOff' }, "Presses can't reach this iPhone"],
  [{ isOnline: false }, 'Presses will wait'],
])('a phone with %j has the status "%s"', (changes, expectedTitle) => {
  expect(getStatus({}, changes).title).toBe(expectedTitle);
});

test('a button that has never been pressed is ready, not getting through', () => {
  expect(getStatus({ lastEvent: undefined }).title).toBe('Ready for a press');
});

test('a delivery under the previous setup code does not count for the current one', () => {
  const lastEvent = { status: 'delivered', deliveredAt: '2027-01-01T00:00:00.000Z' };

  expect(getStatus({ lastEvent }).title).toBe('Ready for a press');
});

test('a press from before the first setup code does not count as a failure', () => {
  expect(getStatus({ lastEvent: { ...earlierFailure, errorCode: 'noEndpoint' } }).title).toBe(
    'Ready for a press',
  );
});

test('a failure under the previous setup code is not attributed to the current one', () => {
  expect(getStatus({ lastEvent: earlierFailure }).message).toMatch(/before this setup code/);
});

test('an older press that is resent and refused shows the cause', () => {
  const lastEvent = { ...earlierFailure, errorCode: 'httpError', httpStatus: 401 };

  expect(getStatus({ lastEvent }).message).toMatch(/^The server refused the token/);
});

test("an unbound button does not hide another button's waiting presses", () => {
  const waitingButton = { ...healthyButton, pendingCount: 1, waitReason: 'offline' };

  const status = getDeliveryStatus(
    [{ ...healthyButton, binding: null }, waitingButton],
    healthyPhone,
  );

  expect(status).toMatchObject({ title: '1 press waiting', affectedButtons: [waitingButton] });
});
