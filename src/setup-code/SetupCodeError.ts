import type { RejectionReason } from './types';

/** A failed check. `message` becomes `Rejection.detail`, so it must not hold a secret. */
export class SetupCodeError extends Error {
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
