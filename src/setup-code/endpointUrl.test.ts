import { URL as NodeUrl } from 'node:url';
import * as fc from 'fast-check';
import { verifyFields } from '../../test/support/setupCodes';

test.each([
  ['http://a.example/', 'url must start with https://'],
  ['wss://a.example/', 'url must start with https://'],
  ['a.example/hook', 'url is not an absolute URL'],
  ['https://', 'url is not an absolute URL'],
  ['https://a b.example/', 'url is not an absolute URL'],
  ['https://a.example:65536/', 'url is not an absolute URL'],
  ['https://a.example@b.example/', 'url must not have a user name or password'],
  ['https://:secret@a.example/', 'url must not have a user name or password'],
  ['https://a..example/', 'url must have a DNS name or an IP address as its host'],
  ['https://a.example;b.example/', 'url must have a DNS name or an IP address as its host'],
])('%s is invalid: %s', (url, detail) => {
  expect(verifyFields({ url })).toEqual({ isAccepted: false, reason: 'invalid_url', detail });
});

test('a url of 2,048 characters is accepted', () => {
  expect(verifyFields({ url: 'https://a.example/'.padEnd(2048, 'x') }).isAccepted).toBe(true);
});

test('a url of 2,049 characters is invalid', () => {
  expect(verifyFields({ url: 'https://a.example/'.padEnd(2049, 'x') }).reason).toBe('invalid_url');
});

test('a host too long for DNS is invalid', () => {
  expect(verifyFields({ url: `https://${'a.'.repeat(124)}example/` }).reason).toBe('invalid_url');
});

test.each([
  ['HTTPS://Hooks.Example/', 'hooks.example'],
  ['https://a.example:443/', 'a.example'],
  ['https://a.example:8123/', 'a.example:8123'],
  ['https://home_server.local/', 'home_server.local'],
  ['https://münchen.example/', 'xn--mnchen-3ya.example'],
  ['https://\u0430pple.example/', 'xn--pple-43d.example'],
  ['https://%61.example/', 'a.example'],
  ['https://0xc0.0.2.1/', '192.0.2.1'],
  ['https://[2001:DB8:0::1]:8443/', '[2001:db8::1]:8443'],
  ['https://a.example\\@b.example/', 'a.example'],
  ['https://a.example#@b.example/', 'a.example'],
  ['https://a.example?@b.example/', 'a.example'],
])('the host of %s is shown as %s', (url, host) => {
  expect(verifyFields({ url }).setupCode.host).toBe(host);
});

test.each([
  ['', '/'],
  ['/Hook/?a=1&b=x+y', '/Hook/?a=1&b=x+y'],
  ['/a%2Fb?sig=%2b%3D', '/a%2Fb?sig=%2b%3D'],
  ['/hook#section', '/hook'],
  ['/tür 1', '/t%C3%BCr%201'],
  ['/a|b?c[]={d}', '/a%7Cb?c%5B%5D=%7Bd%7D'],
  ['/100%?a=%zz', '/100%25?a=%25zz'],
])('the path and query %j are stored as %j', (scannedTarget, storedTarget) => {
  const { setupCode } = verifyFields({ url: `https://a.example${scannedTarget}` });

  expect(setupCode.secrets.url).toBe(`https://a.example${storedTarget}`);
});

describe('for any accepted url', () => {
  const parameters = { seed: 1, numRuns: 300 };
  const urlText = fc.string({
    unit: fc.constantFrom(...'ab1._-:/\\@?#%[]{}|^`\'"<> \tü。／😀', '%2e'),
  });
  const acceptedCodes = fc
    .tuple(fc.constantFrom('', 'a.example', 'a.example/', '[::1]'), urlText)
    .map(([start, rest]) => verifyFields({ url: `https://${start}${rest}` }).setupCode)
    .filter(Boolean);

  test('the stored URL is the shown host, then an RFC 3986 path and query', () => {
    const property = fc.property(acceptedCodes, ({ host, secrets }) => {
      expect(secrets.url.replace(`https://${host}`, '')).toMatch(
        /^\/([A-Za-z0-9._~!$&'()*+,;=:@/?-]|%[0-9A-Fa-f]{2})*$/,
      );
    });
    fc.assert(property, parameters);
  });

  test("Node's parser finds the shown host in the stored URL", () => {
    const property = fc.property(acceptedCodes, ({ host, secrets }) => {
      expect(new NodeUrl(secrets.url).host).toBe(host);
    });
    fc.assert(property, parameters);
  });

  test('normalizing the stored URL again changes nothing', () => {
    const property = fc.property(acceptedCodes, ({ secrets }) => {
      expect(verifyFields({ url: secrets.url }).setupCode.secrets.url).toBe(secrets.url);
    });
    fc.assert(property, parameters);
  });
});
