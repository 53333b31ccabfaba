import * as fc from 'fast-check';
import { deliveryErrorCodeSchema, storageErrorCodeSchema } from '../../../modules/relay';
import { statusIcons } from '../../ui/Icon';
import { listDeliveryStatuses } from './deliveryStatus';

/** Is null in most runs, so that many runs have no problem or only one. */
const generateRarely = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, arbitrary);

const problems = fc.record({
  errorCode: fc.oneof(
    fc.constant('httpError'),
    fc.constantFrom(...deliveryErrorCodeSchema.options),
  ),
  httpStatus: fc.constantFrom(null, 401, 404, 429, 503),
  redirectHost: fc.constantFrom(null, 'hooks.example'),
});
const buttonSummaries = fc
  .record({
    binding: fc.record({ host: fc.constant('hooks.example'), retryUntilExpiry: fc.boolean() }),
    buttonProblem: generateRarely(
      fc.constantFrom('bluetoothUnavailable', 'pairingLost', 'notConnected'),
    ),
    serverProblem: generateRarely(problems),
    latestFailure: generateRarely(fc.record({ problem: problems })),
    outstandingPressCount: fc.integer({ min: 1, max: 9 }),
    pendingCount: fc.constantFrom(0, 0, 0, 1, 7),
    hasDelivered: fc.boolean(),
  })
  .map((button) => (button.latestFailure ? button : { ...button, outstandingPressCount: 0 }));

const hasProblem = (button) =>
  Boolean(button.buttonProblem ?? button.serverProblem ?? button.latestFailure);

function checkProperty(assertProperty) {
  fc.assert(
    fc.property(
      fc.array(buttonSummaries, { minLength: 1, maxLength: 4 }),
      generateRarely(fc.constantFrom(...storageErrorCodeSchema.options)),
      (buttons, storageError) =>
        assertProperty(listDeliveryStatuses(buttons, storageError), buttons, storageError),
    ),
    { seed: 1, numRuns: 2000 },
  );
}

test('a status is green exactly when nothing is wrong and nothing is pending', () => {
  checkProperty((statuses, buttons, storageError) => {
    const isIdle = buttons.every((button) => !hasProblem(button) && button.pendingCount === 0);

    expect(statuses.some(({ icon }) => icon === statusIcons.success)).toBe(isIdle && !storageError);
  });
});

test('the statuses name exactly the buttons that have a problem', () => {
  checkProperty((statuses, buttons) => {
    const namedButtons = statuses.flatMap((status) => status.buttons);

    expect(buttons.map((button) => namedButtons.includes(button))).toEqual(buttons.map(hasProblem));
  });
});

test('the titles count every outstanding press once', () => {
  checkProperty((statuses, buttons) => {
    const shownCounts = statuses
      .filter(({ title }) => title.endsWith('not delivered'))
      .map(({ title }) => parseInt(title, 10));

    expect(shownCounts.reduce((sum, count) => sum + count, 0)).toBe(
      buttons.reduce((sum, button) => sum + button.outstandingPressCount, 0),
    );
  });
});

test.each([
  ['bluetooth', 'buttonProblem'],
  ['internet', 'serverProblem'],
])('the %s connection has failed exactly for the buttons with a %s', (connection, field) => {
  checkProperty((statuses, buttons) => {
    const affectedButtons = statuses
      .filter((status) => status.failedConnection === connection)
      .flatMap((status) => status.buttons);

    expect(buttons.map((button) => affectedButtons.includes(button))).toEqual(
      buttons.map((button) => button[field] !== null),
    );
  });
});

describe('a button', () => {
  const refusal = { errorCode: 'httpError', httpStatus: 401 };
  const outage = { errorCode: 'httpError', httpStatus: 503 };
  const failures = { outstandingPressCount: 5, latestFailure: { problem: refusal } };

  test.each([
    [{}, ['Ready for a press']],
    [{ hasDelivered: true }, ['Presses are getting through']],
    [{ pendingCount: 1 }, ['Sending 1 press']],
    [{ serverProblem: { errorCode: 'noEndpoint' } }, ['No setup code yet']],
    [{ serverProblem: { errorCode: 'offline' } }, ['Presses will wait']],
    [{ serverProblem: outage, pendingCount: 2 }, ['2 presses waiting']],
    [{ serverProblem: refusal, pendingCount: 1 }, ['Last delivery failed']],
    [{ serverProblem: refusal, ...failures }, ['5 presses not delivered']],
    [
      { serverProblem: outage, pendingCount: 1, ...failures },
      ['1 press waiting', '5 presses not delivered'],
    ],
    [
      { buttonProblem: 'notConnected', serverProblem: outage },
      ['Button not connected', 'Last delivery failed'],
    ],
  ])('with %j has the titles %j', (state, expectedTitles) => {
    const statuses = listDeliveryStatuses([{ pendingCount: 0, ...state }], null);

    expect(statuses.map(({ title }) => title)).toEqual(expectedTitles);
  });
});
