import type { Binding } from '../../../modules/relay';
import type { SetupCode } from '../../setup-code';
import { formatDuration } from '../../ui/format';

/** Returns a sentence for each optional field that changes what a press does. */
export function describeBindingOptions(binding: Binding | SetupCode): string[] {
  const { ttlSeconds, acceptRedirect, tokenHeaderName } = binding;
  return [
    ttlSeconds &&
      `A press that can't be sent within ${formatDuration(ttlSeconds)} fails, instead of arriving late.`,
    binding.retryUntilExpiry && 'While the server is down, a press is retried until it expires.',
    binding.sendSingleOnRelease &&
      'A single press is sent as soon as you let go. Two quick presses send two events.',
    binding.preconnectPath && 'The server is contacted as soon as the button goes down.',
    binding.bodyTemplate &&
      "Each press sends the provider's own message, in place of the standard one.",
    acceptRedirect === true && 'A redirect from the server counts as delivered.',
    typeof acceptRedirect === 'string' && `A redirect to ${acceptRedirect} counts as delivered.`,
    tokenHeaderName && `The token is sent in the ${tokenHeaderName} header.`,
  ].filter((sentence) => typeof sentence === 'string');
}
