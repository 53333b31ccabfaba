import { act } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { createStore } from 'tinybase/store';
import { gate, van } from '../../test/app/AppDriver';
import { ScreenFixture } from '../../test/app/ScreenFixture';
import { EventCache, getFilterId } from './EventCache';

async function createCache() {
  const app = new ScreenFixture();
  await app.seedBoundButton();
  await app.seedBoundButton({}, gate, 'Gate');
  for (const [index, httpStatus] of [500, 200, 200, 500, 500, 200, 500, 200].entries()) {
    await app.pressWithResponse(httpStatus, index % 3 === 0 ? gate : van);
  }
  const store = createStore();
  const cache = new EventCache(store, app.relay);
  app.relay.subscribeToEvents((changes) => cache.applyChanges(changes));

  async function readEvents(filter, limit) {
    await cache.loadEvents(filter, limit);
    const eventIds = cache.indexes.getSliceRowIds('eventsByFilter', getFilterId(filter));
    return eventIds.slice(0, limit).map((eventId) => store.getRow('events', eventId));
  }
  return { app, cache, readEvents };
}

test('after any sequence of changes and reads, a read equals that of the engine', async () => {
  const changes = {
    deliver: ({ app }) => app.pressWithResponse(200),
    fail: ({ app }) => app.pressWithResponse(500, gate),
    resend: ({ app }) => act(() => app.relay.resendEvents({ allFailed: true, buttonId: 'gate' })),
    clear: ({ app }) => app.relay.clearEvents(),
    reload: ({ cache }) => cache.reloadEvents(),
  };
  const step = fc.record({
    changeName: fc.constantFrom(...Object.keys(changes)),
    filter: fc.record({
      buttonId: fc.constantFrom(undefined, 'van', 'gate'),
      failuresOnly: fc.boolean(),
    }),
    limit: fc.integer({ min: 1, max: 6 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      const context = await createCache();
      for (const { changeName, filter, limit } of steps) {
        await changes[changeName](context);

        expect(await context.readEvents(filter, limit)).toEqual(
          await context.app.relay.listEvents({ ...filter, limit }),
        );
      }
    }),
    { seed: 1 },
  );
});

test('a longer read asks the engine only for the missing events', async () => {
  const { app, readEvents } = await createCache();
  await readEvents({}, 3);

  await readEvents({}, 5);

  expect(app.channel.listCalls('listEvents')).toEqual([
    { limit: 3 },
    { limit: 2, beforeSequence: 6 },
  ]);
});

test('changes to events that were never read are not cached', async () => {
  const { app, cache, readEvents } = await createCache();
  const [newestEvent] = await readEvents({}, 1);

  await act(() => app.relay.resendEvents({ allFailed: true }));

  expect(cache.indexes.getSliceRowIds('eventsByFilter', getFilterId({}))).toEqual([newestEvent.id]);
});

test('an event that is deleted while its page is loading stays deleted', async () => {
  const { app, readEvents } = await createCache();
  app.channel.transformResults('listEvents', (result) => {
    app.channel.emitNotification('eventsChanged', {
      changedEvents: [],
      deletedEventIds: [result.events[0].id],
    });
    return result;
  });

  expect(await readEvents({}, 10)).toHaveLength(7);
});

test('a reload drops events whose deletion was not reported', async () => {
  const { app, cache, readEvents } = await createCache();
  await readEvents({}, 3);
  app.channel.dropsNotifications = true;
  await app.relay.clearEvents();

  await cache.reloadEvents();

  expect(await readEvents({}, 3)).toEqual([]);
});
