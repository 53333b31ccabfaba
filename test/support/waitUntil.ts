import { setTimeout } from 'node:timers/promises';

/** Polls `getValue` in real time until it returns a truthy value, and resolves to that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 20_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(5);
  }
  throw new Error(`Condition not met within timeoutMs (${timeoutMs}): ${getValue.toString()}`);
}
