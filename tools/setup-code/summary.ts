import type { SetupCode } from '../../src/setup-code';

/** Describes a code without its secrets: URL path and query, token, key and header values. */
export function formatSummary(setupCode: SetupCode): string {
  const { eventsEnabled, secrets, tokenHeaderName = 'Authorization: Bearer' } = setupCode;
  const events = Object.entries(eventsEnabled).filter(([, isEnabled]) => isEnabled);
  const { acceptRedirect } = setupCode;
  const redirectHost = typeof acceptRedirect === 'string' ? acceptRedirect : 'any host';
  const values = {
    Provider: JSON.stringify(setupCode.providerId),
    Version: String(setupCode.bindingVersion),
    Host: setupCode.host,
    Button: setupCode.targetSerial ? JSON.stringify(setupCode.targetSerial) : 'any',
    Name: JSON.stringify(setupCode.buttonName),
    Events: events.map(([event]) => event).join(', '),
    Token: secrets.token ? `sent in ${tokenHeaderName}` : 'none',
    Headers: Object.keys(setupCode.secrets.headers).join(', '),
    Body: JSON.stringify(setupCode.bodyTemplate),
    Redirect: acceptRedirect && `302 and 303 to ${redirectHost} count as delivered`,
    Expiry: setupCode.ttlSeconds && `${setupCode.ttlSeconds} s`,
    Single: setupCode.sendSingleOnRelease && 'sent on release',
    Test: setupCode.sendTestOnConfirm && 'sent on Confirm',
    Retry: setupCode.retryUntilExpiry && 'until the press expires',
    Connect: setupCode.preconnectPath && 'with HEAD when the button goes down',
  };
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name.padEnd(9)} ${value}`)
    .join('\n');
}
