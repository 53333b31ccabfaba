import type { ButtonState, DeliveryErrorCode, DeliveryProblem } from '../../modules/relay';
import type { ShownNotification } from '../support/SimulatorClient';
import type { HardwareKey } from './FakeButtonManager';
import type { FakeConfigurationStore } from './FakeConfigurationStore';
import { createResult, type EventRecord } from './FakeEventLog';

const notificationIntervalMs = 600_000;

/** Each button's connection to its server, its failed presses, and their notifications. */
export class FakeStatus {
  isNetworkAvailable = true;
  private readonly results: Record<string, (DeliveryProblem | null)[]> = {};
  private outstandingRecords: EventRecord[] = [];
  readonly notifications: (ShownNotification & { shownAt: number })[] = [];

  constructor(private readonly store: FakeConfigurationStore) {}

  /** Returns why nothing can be sent for the button now, or null. */
  getBlockingError(buttonId: string): DeliveryErrorCode | null {
    if (!this.store.findButton(buttonId)?.binding) return 'noEndpoint';
    if (!this.store.readSecrets(buttonId).url) return 'secretsMissing';
    return this.isNetworkAvailable ? null : 'offline';
  }

  getDeliveryState(id: string, pending: EventRecord[]): Omit<ButtonState, HardwareKey> {
    const results = this.getResults(id);
    const errorCode = this.getBlockingError(id);
    const retry = pending.find(({ retryAt }) => retryAt);
    const problem = errorCode ? { ...createResult(), errorCode } : results.at(-1);
    const serverProblem = problem ?? retry?.problem ?? null;
    const isWaiting = pending[0] && pending.every(({ event }) => event.status === 'queued');
    const failures = this.listFailures(id);
    const last = failures.at(-1);
    return {
      id,
      serverProblem,
      hasDelivered: results.includes(null),
      hasExchangedSecrets: false,
      pendingCount: pending.length,
      waitReason: (isWaiting && serverProblem?.errorCode) || null,
      nextAttemptAt: (isWaiting && !errorCode && retry?.retryAt) || null,
      expiresAt: pending[0]?.event.expiresAt ?? null,
      outstandingPressCount: failures.length,
      resendablePressCount: failures.filter(({ event }) => event.bindingId).length,
      latestFailure: last?.problem ? { eventId: last.event.id, problem: last.problem } : null,
    };
  }

  /** Returns the results under the button's current setup code, oldest first. Null is a delivery. */
  getResults(buttonId: string): (DeliveryProblem | null)[] {
    const binding = this.store.findButton(buttonId)?.binding;
    return (this.results[`${binding?.id}/${binding?.bindingVersion}`] ??= []);
  }

  recordFailure(record: EventRecord): void {
    const { type, buttonId, buttonName } = record.event;
    if (type === 'test' || record.problem?.errorCode === 'cancelled') return;
    this.outstandingRecords.push(record);
    const last = this.notifications.findLast((other) => other.buttonId === buttonId);
    if (last && Date.now() - last.shownAt < notificationIntervalMs) return;
    if (!this.store.configuration?.settings.notifyOnFailure) return;
    if (last) last.isVisible = false;
    this.notifications.push({
      id: `failure.${buttonId}`,
      title: 'Press not delivered',
      body: `${buttonName}: ${createResult(record.problem ?? {}).error}`,
      eventId: record.event.id,
      buttonId,
      sound: 'standard',
      isTimeSensitive: true,
      isVisible: true,
      shownAt: Date.now(),
    });
  }

  listFailures(buttonId?: string): EventRecord[] {
    return this.outstandingRecords.filter(({ event }) => !buttonId || event.buttonId === buttonId);
  }

  dismissFailures(isSelected: (record: EventRecord) => boolean): void {
    this.outstandingRecords = this.outstandingRecords.filter((record) => !isSelected(record));
    for (const notification of this.notifications) {
      notification.isVisible &&= this.listFailures(notification.buttonId).length > 0;
    }
  }
}
