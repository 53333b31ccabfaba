import { atom } from 'jotai';

export interface ConfirmedSetup {
  buttonId: string;
  isFirstSetup: boolean;
  /** The code has `send_test_on_confirm`, and Button Detail has not sent the test yet. */
  shouldSendTest: boolean;
}

/** Set by Confirm, for the Button Detail that it opens. */
export const confirmedSetupAtom = atom<ConfirmedSetup | null>(null);
