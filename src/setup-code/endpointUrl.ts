import { SetupCodeError } from './SetupCodeError';

const maxUrlLength = 2048;
// The limit of DNS, with a final dot.
const maxHostnameLength = 254;
// WHATWG URL also allows empty labels and punctuation such as `"`, `{` and `;` in a host.
const hostnamePattern = /^(\[[\da-f:]+\]|[\w-]+(\.[\w-]+)*\.?)$/;
// What WHATWG URL leaves in a path or query although RFC 3986 forbids it, such as `|` or a lone `%`.
const unencodedCharacterPattern = /[^\w.~!$&'()*+,;=:@/?%-]|%(?![\da-f]{2})/gi;
// The `path-absolute` rule of RFC 3986.
const absolutePathPattern = /^\/(?!\/)([\w.~!$&'()*+,;=:@/-]|%[\da-f]{2})*$/i;

function isValidHostname(hostname: string): boolean {
  return hostname.length <= maxHostnameLength && hostnamePattern.test(hostname);
}

/** Returns whether `text` is a URL path that cannot change the origin it is appended to. */
export function isAbsolutePath(text: string): boolean {
  return absolutePathPattern.test(text);
}

/**
 * Returns `text` in lower-case punycode; undefined unless it is a bare host name. The required dot
 * keeps a quoted boolean, such as "false", from passing as a host.
 */
export function normalizeHostname(text: string): string | undefined {
  if (!text.includes('.') || /[\s/\\:@?#]/.test(text)) return undefined;
  try {
    const { hostname } = new URL(`https://${text}`);
    return isValidHostname(hostname) ? hostname : undefined;
  } catch {
    return undefined;
  }
}

function parseUrl(text: string): URL {
  try {
    return new URL(text);
  } catch {
    throw new SetupCodeError('invalid_url', 'url is not an absolute URL');
  }
}

/**
 * Returns the host to show and the URL to store. The URL is strict RFC 3986, so Foundation's
 * parser in the engine finds the same host in it as the WHATWG parser found here.
 */
export function normalizeEndpointUrl(text: string): { host: string; url: string } {
  if (text.length > maxUrlLength) {
    throw new SetupCodeError(
      'invalid_url',
      `url has ${text.length} characters; expected at most ${maxUrlLength}`,
    );
  }
  const { protocol, username, password, hostname, host, pathname, search } = parseUrl(text);
  if (protocol !== 'https:') {
    throw new SetupCodeError('invalid_url', 'url must start with https://');
  }
  if (username !== '' || password !== '') {
    throw new SetupCodeError('invalid_url', 'url must not have a user name or password');
  }
  if (!isValidHostname(hostname)) {
    throw new SetupCodeError(
      'invalid_url',
      'url must have a DNS name or an IP address as its host',
    );
  }
  const requestTarget = (pathname + search).replace(unencodedCharacterPattern, encodeURIComponent);
  return { host, url: `https://${host}${requestTarget}` };
}
