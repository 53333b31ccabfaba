import { setImmediate } from 'node:timers/promises';
import * as fc from 'fast-check';
import { gate, van } from '../../../test/app/AppDriver';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import { LiveEventQuery } from './LiveEventQuery';

const noChanges = { changedEvents: [], deletedEventIds: [], hasUnlistedChanges: false };

/** Opens a query on a log of 8 events. */
async function openQuery(filter, pageSize) {
  const app = new ScreenFixture();
  await app.seedBoundButton();
  await app.seedBoundButton({}, gate, 'Gate');
  for (const [index, httpStatus] of [401, 200, 200, 401, 401, 200, 401, 200].entries()) {
    await app.pressWithResponse(httpStatus, index % 3 === 0 ? gate : van);
  }
  const query = new LiveEventQuery(app.relay, filter, pageSize);
  query.subscribeToResult(() => {});
  await setImmediate();
  return { app, query };
}

test("after any sequence of changes, the result equals the engine's list", async () => {
  const actions = {
    deliverPress: ({ app }) => app.pressWithResponse(200),
    failPress: ({ app }) => app.pressWithResponse(401, gate),
    resendPresses: ({ app }) => app.relay.resendEvents({ allFailed: true, buttonId: 'gate' }),
    clearLog: ({ app }) => app.relay.clearEvents(),
    reloadEvents: ({ query }) => query.reloadEvents(),
    loadNextPage: ({ query }) => query.loadNextPage(),
  };
  const filters = fc.record({
    buttonId: fc.constantFrom(undefined, 'van', 'gate'),
    failuresOnly: fc.boolean(),
  });
  const pageSizes = fc.integer({ min: 1, max: 4 });
  const actionLists = fc.array(fc.constantFrom(...Object.keys(actions)));

  await fc.assert(
    fc.asyncProperty(filters, pageSizes, actionLists, async (filter, pageSize, actionNames) => {
      const { app, query } = await openQuery(filter, pageSize);
      let limit = pageSize;
      for (const actionName of actionNames) {
        const isFull = query.getResult().events.length === limit;
        if (actionName === 'loadNextPage' && isFull) limit += pageSize;
        await actions[actionName]({ app, query });
        await setImmediate();

        expect(query.getResult().events).toEqual(await app.relay.listEvents({ ...filter, limit }));
      }
    }),
    { seed: 1 },
  );
});

test('the next page reads only the missing events', async () => {
  const { app, query } = await openQuery({}, 3);

  query.loadNextPage();
  await setImmediate();

  expect(app.channel.listCalls('listEvents')).toEqual([
    { limit: 3 },
    { limit: 3, beforeSequence: 6 },
  ]);
});

test('a listed change causes no read', async () => {
  const { app } = await openQuery({}, 3);

  await app.pressButton();

  expect(app.channel.listCalls('listEvents')).toHaveLength(1);
});

test('consecutive unlisted changes cause one read', async () => {
  const { app } = await openQuery({}, 3);

  app.channel.emitNotification('eventsChanged', { ...noChanges, hasUnlistedChanges: true });
  app.channel.emitNotification('eventsChanged', { ...noChanges, hasUnlistedChanges: true });
  await setImmediate();

  expect(app.channel.listCalls('listEvents')).toHaveLength(2);
});

test('an event that is deleted while its page is loading stays deleted', async () => {
  const { app, query } = await openQuery({}, 10);
  app.channel.transformResults('listEvents', (result) => {
    const deletedEventIds = [result.events[0].id];
    app.channel.emitNotification('eventsChanged', { ...noChanges, deletedEventIds });
    return result;
  });

  query.reloadEvents();
  await setImmediate();

  expect(query.getResult().events).toHaveLength(7);
});
