import type { SetupCode } from '../../src/setup-code';

/** Describes a code without its secrets: the URL's path and query, the token and the key. */
export function formatSummary(setupCode: SetupCode): string {
  const { eventsEnabled, secrets, tokenHeaderName = 'Authorization: Bearer' } = setupCode;
  const events = Object.entries(eventsEnabled).filter(([, isEnabled]) => isEnabled);
  const values = {
    Provider: JSON.stringify(setupCode.providerId),
    Version: String(setupCode.bindingVersion),
    Host: setupCode.host,
    Button: setupCode.targetSerial ? JSON.stringify(setupCode.targetSerial) : 'any',
    Events: events.map(([event]) => event).join(', '),
    Token: secrets.token ? `sent in ${tokenHeaderName}` : 'none',
    Headers: Object.keys(setupCode.secrets.headers).join(', '),
    Body: JSON.stringify(setupCode.bodyTemplate),
    Redirect: setupCode.acceptRedirect && '302 and 303 count as delivered',
    Expiry: setupCode.ttlSeconds && `${setupCode.ttlSeconds} s`,
    Single: setupCode.sendSingleOnRelease && 'sent on release',
  };
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name.padEnd(9)} ${value}`)
    .join('\n');
}
