import type { ButtonConfiguration } from '../../../modules/relay';
import type { Keychain } from '../../services/Services';
import {
  matchesSerial,
  parseSetupCode,
  resemblesSetupCode,
  verifySetupCode,
  type SetupCode,
} from '../../setup-code';
import {
  createRejectedScan,
  verifyForButton,
  type AcceptedScan,
  type RejectedScan,
} from './buttonVerification';
import type { Scan } from './scanState';

/** What the confirmation sheet shows for a scanned text. */
export type ScanVerification =
  | AcceptedScan
  | { outcome: 'needsButton'; setupCode: SetupCode; button?: undefined }
  | (RejectedScan & { setupCode?: SetupCode });

/** Selects the target button and verifies the code for it. Rejects if the keychain is unreadable. */
export async function verifyScan(
  keychain: Keychain,
  { text, buttonId }: Scan,
  buttons: ButtonConfiguration[],
): Promise<ScanVerification> {
  const result = parseSetupCode(text, new Date());
  if (!result.isAccepted) {
    const rejectedScan = createRejectedScan(result);
    return resemblesSetupCode(text) ? rejectedScan : { ...rejectedScan, cause: 'not_a_setup_code' };
  }
  const { setupCode } = result;

  const candidates = buttons.filter(({ serial }) => matchesSerial(setupCode, serial));
  const button = candidates.find(({ id }) => setupCode.targetSerial !== null || id === buttonId);
  const verification = button
    ? await verifyForButton(keychain, text, button)
    : await verifyForCandidates(keychain, { text, setupCode }, candidates);
  return { ...verification, setupCode };
}

/** Prefers the bound button that the code updates, then the only unbound button. */
async function verifyForCandidates(
  keychain: Keychain,
  { text, setupCode }: { text: string; setupCode: SetupCode },
  candidates: ButtonConfiguration[],
): Promise<ScanVerification> {
  const matches: ScanVerification[] = [];
  const mismatches: RejectedScan[] = [];
  for (const button of candidates.filter(({ binding }) => binding)) {
    const verification = await verifyForButton(keychain, text, button);
    if (verification.outcome === 'accepted' || verification.cause === 'already_applied') {
      matches.push(verification);
    } else {
      mismatches.push(verification);
    }
  }
  if (matches.length > 1) return { outcome: 'needsButton', setupCode };
  if (matches[0]) return matches[0];

  // Nobody should choose or pair a button for a code that every button would reject.
  const newBindingResult = verifySetupCode(text, new Date(), null);
  if (!newBindingResult.isAccepted) return createRejectedScan(newBindingResult);

  const unboundButtons = candidates.filter(({ binding }) => !binding);
  if (candidates.length === 0 || unboundButtons.length > 1) {
    return { outcome: 'needsButton', setupCode };
  }
  if (unboundButtons[0]) return { outcome: 'accepted', setupCode, button: unboundButtons[0] };

  return (
    mismatches.find(({ cause }) => cause === 'missing_signing_key') ?? {
      outcome: 'rejected',
      cause: 'all_buttons_bound',
      detail: [...new Set(mismatches.map(({ detail }) => detail))].join('\n'),
    }
  );
}
