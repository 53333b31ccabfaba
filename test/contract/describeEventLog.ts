import type { EventChanges } from '../../modules/relay';
import { waitUntil } from '../support/waitUntil';
import { buttonId, type RelayFixture } from './RelayFixture';

export function describeEventLog(fixture: RelayFixture) {
  let changes: EventChanges[];
  const getLastChangedEvent = () => changes.flatMap(({ changedEvents }) => changedEvents).at(-1);

  beforeEach(async () => {
    changes = [];
    fixture.relay.subscribeToEvents((change) => changes.push(change));
    await fixture.setUpButton();
  });

  describe('listEvents, after a failed and then a delivered event', () => {
    test.each([
      ['lists the newest first', {}, ['delivered', 'failed']],
      ['stops at limit', { limit: 1 }, ['delivered']],
      ['applies failuresOnly', { failuresOnly: true }, ['failed']],
      ['applies buttonId', { buttonId: 'B' }, []],
    ])('%s', async (_description, query, expectedStatuses) => {
      await fixture.createFinishedEvent(401);
      await fixture.createFinishedEvent(200);

      const events = await fixture.relay.listEvents({ limit: 10, ...query });

      expect(events.map(({ status }) => status)).toEqual(expectedStatuses);
    });

    test('continues below beforeSequence', async () => {
      const failedEvent = await fixture.createFinishedEvent(401);
      const { sequence } = await fixture.createFinishedEvent(200);

      const events = await fixture.relay.listEvents({ limit: 10, beforeSequence: sequence });

      expect(events).toEqual([failedEvent]);
    });
  });

  describe('getEvent', () => {
    test('is null for an unknown id', async () => {
      expect(await fixture.relay.getEvent('unknown')).toBeNull();
    });

    test('shows the request with its token redacted', async () => {
      const { id } = await fixture.createFinishedEvent();

      expect((await fixture.relay.getEvent(id))?.request).toEqual({
        host: fixture.endpoint.requests[0].headers.host,
        headers: {
          Authorization: 'Bearer [redacted]',
          'Content-Type': 'application/json',
          'Idempotency-Key': id,
        },
        body: fixture.endpoint.requests[0].body,
      });
    });

    test('has no request before the first attempt', async () => {
      const { id } = await fixture.createQueuedEvent();

      expect(await fixture.relay.getEvent(id)).toMatchObject({ request: null, attempts: [] });
    });

    test('lists the attempt with its result', async () => {
      const { id } = await fixture.createFinishedEvent(401);

      expect((await fixture.relay.getEvent(id))?.attempts).toMatchObject([
        { httpStatus: 401, error: 'HTTP 401', isCounted: true },
      ]);
    });
  });

  describe('eventsChanged', () => {
    test('reports the final state of a press', async () => {
      const event = await fixture.createFinishedEvent();
      await waitUntil(() => getLastChangedEvent()?.status === 'delivered');

      expect(getLastChangedEvent()).toEqual(event);
    });

    test('reports a test event before sendTestEvent resolves', async () => {
      const { event } = await fixture.relay.sendTestEvent(buttonId, 'single');

      expect(getLastChangedEvent()).toEqual(event);
    });

    test('reports the deleted ids before clearEvents resolves', async () => {
      const { id } = await fixture.createFinishedEvent();

      await fixture.relay.clearEvents();

      expect(changes.at(-1)?.deletedEventIds).toEqual([id]);
    });
  });

  test('exportEvents lists each event with its attempts, newest first', async () => {
    await fixture.createFinishedEvent(401);
    await fixture.createFinishedEvent(200);

    expect(await fixture.relay.exportEvents()).toMatchObject([
      { event: { status: 'delivered' }, attempts: [{ httpStatus: 200 }] },
      { event: { status: 'failed' }, attempts: [{ httpStatus: 401 }] },
    ]);
  });

  test('clearEvents keeps a pending event', async () => {
    await fixture.createFinishedEvent();
    const queuedEvent = await fixture.createQueuedEvent();

    await fixture.relay.clearEvents();

    expect(await fixture.listEvents()).toEqual([queuedEvent]);
  });

  describe('resendEvents', () => {
    test('posts the same body again', async () => {
      const { id } = await fixture.createFinishedEvent(401);

      await fixture.relay.resendEvents({ eventIds: [id] });

      const secondRequest = await waitUntil(() => fixture.endpoint.requests[1]);
      expect(secondRequest.body).toBe(fixture.endpoint.requests[0].body);
    });

    test('counts one more attempt', async () => {
      await fixture.createFinishedEvent(401);
      fixture.endpoint.statusCode = 200;

      await fixture.relay.resendEvents({ allFailed: true });

      expect(await fixture.waitForNewestEvent('delivered')).toMatchObject({ attempts: 2 });
    });

    test('selects only failed events with allFailed', async () => {
      await fixture.createFinishedEvent(200);
      await fixture.createFinishedEvent(401);

      expect(await fixture.relay.resendEvents({ allFailed: true, buttonId })).toBe(1);
    });

    test('leaves a delivered event delivered after status 500', async () => {
      const { id } = await fixture.createFinishedEvent(200);
      fixture.endpoint.statusCode = 500;

      await fixture.relay.resendEvents({ eventIds: [id] });

      expect(await fixture.waitForNewestEvent('delivered')).toMatchObject({
        attempts: 2,
        errorCode: null,
      });
    });

    test('skips a pending event', async () => {
      const { id } = await fixture.createQueuedEvent();

      expect(await fixture.relay.resendEvents({ eventIds: [id] })).toBe(0);
    });

    test('skips the events of an unbound button', async () => {
      await fixture.createFinishedEvent(401);
      await fixture.relay.setConfiguration(fixture.createConfiguration(null));

      expect(await fixture.relay.resendEvents({ allFailed: true })).toBe(0);
    });
  });
}
