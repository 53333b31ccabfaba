import path from 'node:path';
import { runProgram } from './programs';

/**
 * Writes NAME.crt and NAME.key for a CA (`ca`) and three servers. `trusted` is valid for 127.0.0.1,
 * `self-signed` lacks the CA's signature, and `wrong-host` names another host.
 */
export function createCertificates(directory: string): void {
  function createCertificate(name: string, extraArguments: string[]): void {
    const opensslArguments = [
      ...['req', '-x509', '-days', '1', '-subj', `/CN=${name}`, '-out', `${name}.crt`],
      ...[
        '-newkey',
        'ec',
        '-pkeyopt',
        'ec_paramgen_curve:P-256',
        '-noenc',
        '-keyout',
        `${name}.key`,
      ],
    ];
    runProgram('openssl', [...opensslArguments, ...extraArguments], directory);
  }
  const loopbackName = ['-addext', 'subjectAltName=IP:127.0.0.1'];
  const otherName = ['-addext', 'subjectAltName=DNS:other.example'];
  const caSignature = ['-CA', 'ca.crt', '-CAkey', 'ca.key'];
  createCertificate('ca', []);
  createCertificate('trusted', [...loopbackName, ...caSignature]);
  createCertificate('self-signed', loopbackName);
  createCertificate('wrong-host', [...otherName, ...caSignature]);
}

/** Returns a command prefix that replaces the system's CA bundle in a private mount namespace. */
export function getTrustingCommand(directory: string): string[] {
  const script = 'mount --bind "$0" /etc/ssl/certs/ca-certificates.crt; exec "$@"';
  return ['unshare', '--mount', 'sh', '-ec', script, path.join(directory, 'ca.crt')];
}
