import type { ButtonConfiguration } from '../../../modules/relay';
import type { Keychain } from '../../services/Services';
import {
  matchesSerial,
  parseSetupCode,
  verifySetupCode,
  type Rejection,
  type SetupCode,
  type VerificationResult,
} from '../../setup-code';
import type { Scan } from './scanState';

/** What the confirmation sheet shows for a scanned text. */
export type ScanVerification =
  | { outcome: 'accepted'; setupCode: SetupCode; button: ButtonConfiguration }
  | { outcome: 'needsButton'; setupCode: SetupCode; button?: undefined }
  | {
      outcome: 'rejected';
      rejection: ReviewRejection;
      setupCode?: SetupCode;
      button?: ButtonConfiguration;
    };

export type ReviewRejection = Rejection | typeof missingKeyRejection;

const missingKeyRejection = {
  isAccepted: false,
  reason: 'missing_signing_key',
  detail: "the binding's signing key is not in the keychain",
} as const;

export async function verifyForButton(
  keychain: Keychain,
  text: string,
  { binding }: ButtonConfiguration,
): Promise<VerificationResult | ReviewRejection> {
  if (!binding) return verifySetupCode(text, new Date(), null);
  const signingKey = await keychain.getSecret(binding.signingKeyRef);
  if (signingKey === null) return missingKeyRejection;
  return verifySetupCode(text, new Date(), { ...binding, signingKey });
}

/** Picks the target button and verifies the code for it. Rejects if the keychain is unreadable. */
export async function verifyScan(
  keychain: Keychain,
  { text, buttonId }: Scan,
  buttons: ButtonConfiguration[],
): Promise<ScanVerification> {
  const parsed = parseSetupCode(text, new Date());
  if (!parsed.isAccepted) return { outcome: 'rejected', rejection: parsed };
  const { setupCode } = parsed;

  const candidates = buttons.filter(({ serial }) => matchesSerial(setupCode, serial));
  const button =
    candidates.length === 1 ? candidates[0] : candidates.find(({ id }) => id === buttonId);
  if (button) {
    const verdict = await verifyForButton(keychain, text, button);
    if (verdict.isAccepted) return { outcome: 'accepted', setupCode, button };
    return { outcome: 'rejected', rejection: verdict, setupCode, button };
  }

  // Nobody should choose or pair a button for a code that every button would reject.
  const newBindingVerdict = verifySetupCode(text, new Date(), null);
  if (newBindingVerdict.isAccepted) return { outcome: 'needsButton', setupCode };
  let rejection: ReviewRejection = newBindingVerdict;
  for (const candidate of candidates) {
    if (candidate.binding?.providerId !== setupCode.providerId) continue;
    const verdict = await verifyForButton(keychain, text, candidate);
    if (verdict.isAccepted) return { outcome: 'needsButton', setupCode };
    rejection = verdict;
  }
  return { outcome: 'rejected', rejection };
}
