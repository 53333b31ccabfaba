import type { ButtonConfiguration } from '../../../modules/relay';
import type { RejectedScan } from './buttonVerification';

const newCodeSuggestion = 'Ask your provider for a new code.';
const photoSuggestion = 'Use Choose photo with its QR code, or ask your provider for a new code.';

/** Returns the cause of a rejection and the next step. */
export function getRejectionMessage(
  { cause, button }: RejectedScan,
  { isPasted, buttons }: { isPasted: boolean; buttons: ButtonConfiguration[] },
): string {
  const name = button?.name ?? (buttons.length === 1 ? buttons[0]?.name : 'any of your buttons');
  const damagedCodeSuggestion = isPasted ? photoSuggestion : newCodeSuggestion;
  switch (cause) {
    case 'not_a_setup_code':
      return isPasted
        ? "The copied text isn't a setup code. Copy the code from your provider's message, or use Choose photo."
        : "This QR code isn't a setup code. Scan the one that your provider gave you for the button.";
    case 'malformed':
      return `This setup code is incomplete or has an error. ${damagedCodeSuggestion}`;
    case 'unsupported_version':
      return 'This setup code needs a newer version of Button Relay.';
    case 'invalid_url':
      return `The code's server address isn't a valid, secure (https) one. ${newCodeSuggestion}`;
    case 'issued_in_future':
      return "The code is dated in the future, so check this iPhone's date and time.";
    case 'invalid_signature':
      return `This code updates an earlier one that ${button?.name ?? 'this iPhone'} doesn't have, or it was altered. ${damagedCodeSuggestion}`;
    case 'already_applied':
      return `${name} already has this code or a newer one.`;
    case 'all_buttons_bound':
      return `This code isn't an update for ${name}. If it came with another button, pair that one.`;
    case 'not_an_update':
      return `This code isn't an update for ${name}. If your provider sent it as a replacement, unbind the endpoint first.`;
    case 'provider_mismatch':
      return `${name} is set up with another provider, so unbind its endpoint first if you mean to switch.`;
    case 'missing_signing_key':
      return `${name} has lost its setup code, so unbind its endpoint before you scan.`;
  }
}
