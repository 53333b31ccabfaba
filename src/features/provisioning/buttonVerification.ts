import type { Binding, ButtonConfiguration } from '../../../modules/relay';
import type { Keychain } from '../../services/Services';
import {
  findSigningKey,
  parseSetupCode,
  verifySetupCode,
  type Rejection,
  type SetupCode,
} from '../../setup-code';
import { readBindingSecrets } from '../buttons/bindingSecrets';

/** Selects the rejection message. `stale_version` becomes `already_applied` or `not_an_update`. */
export type RejectionCause =
  | Exclude<Rejection['reason'], 'stale_version'>
  | 'not_a_setup_code'
  | 'already_applied'
  | 'not_an_update'
  | 'all_buttons_bound'
  | 'missing_signing_key';

export interface AcceptedScan {
  outcome: 'accepted';
  setupCode: SetupCode;
  button: ButtonConfiguration;
}

export interface RejectedScan {
  outcome: 'rejected';
  cause: RejectionCause;
  /** Technical text for the provider. */
  detail: string;
  /** Undefined if the code was rejected before it had a target button. */
  button?: ButtonConfiguration;
}

export function createRejectedScan(
  { reason, detail }: Rejection,
  button?: ButtonConfiguration,
): RejectedScan {
  const cause = reason === 'stale_version' ? 'not_an_update' : reason;
  return { outcome: 'rejected', cause, detail: `${reason}: ${detail}`, button };
}

/** Verifies `text` against the binding of `button`. Rejects if the keychain is unreadable. */
export async function verifyForButton(
  keychain: Keychain,
  text: string,
  button: ButtonConfiguration,
): Promise<AcceptedScan | RejectedScan> {
  if (button.binding) return verifyRebind(keychain, text, button, button.binding);
  const result = verifySetupCode(text, new Date(), null);
  if (!result.isAccepted) return createRejectedScan(result, button);
  return { outcome: 'accepted', setupCode: result.setupCode, button };
}

async function verifyRebind(
  keychain: Keychain,
  text: string,
  button: ButtonConfiguration,
  binding: Binding,
): Promise<AcceptedScan | RejectedScan> {
  const signingKey = await keychain.getSecret(binding.signingKeyRef);
  if (signingKey === null) {
    const detail = "missing_signing_key: the binding's signing key is not in the keychain";
    return { outcome: 'rejected', cause: 'missing_signing_key', detail, button };
  }
  const result = verifySetupCode(text, new Date(), { ...binding, signingKey });
  if (result.isAccepted) return { outcome: 'accepted', setupCode: result.setupCode, button };

  const rejectedScan = createRejectedScan(result, button);
  if (result.reason === 'stale_version' && (await isAlreadyApplied(keychain, text, binding))) {
    return { ...rejectedScan, cause: 'already_applied' };
  }
  if (result.reason === 'stale_version' || result.reason === 'invalid_signature') {
    // Only a code that its own `k` signed would be accepted after an unbind.
    const isSelfSigned = findSigningKey(text, []) !== undefined;
    return { ...rejectedScan, cause: isSelfSigned ? 'not_an_update' : 'invalid_signature' };
  }
  return rejectedScan;
}

/** Returns whether `text` is the code that made `binding`, or an earlier version of it. */
async function isAlreadyApplied(
  keychain: Keychain,
  text: string,
  binding: Binding,
): Promise<boolean> {
  const result = parseSetupCode(text, new Date());
  const storedSecrets = await readBindingSecrets(keychain, binding);
  if (!result.isAccepted || !storedSecrets) return false;

  const { bindingVersion, secrets } = result.setupCode;
  const { url, token, signingKey } = storedSecrets;
  if (bindingVersion < binding.bindingVersion) {
    return findSigningKey(text, [signingKey]) === signingKey;
  }
  // The signature cannot decide this: a code that replaced `k` was signed with a key that is no
  // longer stored, and a provider may sign every button's code with one key.
  return secrets.url === url && secrets.token === token && secrets.signingKey === signingKey;
}
