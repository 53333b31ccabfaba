import { screen } from '@testing-library/react-native';
import { AcceptanceDriver } from '../acceptance/AcceptanceDriver';
import type { EngineFixture } from '../engine/EngineFixture';

/** Launches an empty app, sets a button up in four taps, and waits for the result of the test. */
export async function setUpFromCard(engine: EngineFixture, cardText: string) {
  const app = await AcceptanceDriver.launchApp(engine);
  await app.tapControl('Scan setup code');
  await app.showCodeToCamera(cardText);
  await app.tapControl('Pair button');
  await app.holdButtonForPairing();
  await app.tapControl('Continue');
  await app.tapControl('Confirm');
  await screen.findByText(/^Test (delivered|failed)$/);
  return app;
}
