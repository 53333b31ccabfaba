import type { Binding, ButtonConfiguration } from '../../../modules/relay';
import type { Keychain } from '../../services/Services';
import type { SetupCode } from '../../setup-code';

export type BindingSecrets = SetupCode['secrets'];
type SecretReferences = Pick<Binding, 'urlRef' | 'tokenRef' | 'signingKeyRef' | 'headersRef'>;

/** Resolves to null if any secret is missing, and rejects if the keychain is unreadable. */
export async function readBindingSecrets(
  keychain: Keychain,
  { urlRef, tokenRef, signingKeyRef, headersRef }: SecretReferences,
): Promise<BindingSecrets | null> {
  const [url, token, signingKey, headersJson] = await Promise.all([
    keychain.getSecret(urlRef),
    tokenRef === null ? null : keychain.getSecret(tokenRef),
    keychain.getSecret(signingKeyRef),
    headersRef === undefined ? '{}' : keychain.getSecret(headersRef),
  ]);
  if (url === null || signingKey === null || headersJson === null) return null;
  if (tokenRef !== null && token === null) return null;
  return { url, token, signingKey, headers: JSON.parse(headersJson) as Record<string, string> };
}

/** Resolves to the signing keys that are stored for `buttons`. */
export async function readSigningKeys(
  keychain: Keychain,
  buttons: ButtonConfiguration[],
): Promise<string[]> {
  const references = buttons.flatMap(({ binding }) => binding?.signingKeyRef ?? []);
  const keys = await Promise.all(references.map((reference) => keychain.getSecret(reference)));
  return keys.filter((key) => key !== null);
}

/** `keyPrefix` must be new, so that a binding's current secrets survive a failed rebind. */
export async function writeBindingSecrets(
  keychain: Keychain,
  keyPrefix: string,
  { url, token, signingKey, headers }: BindingSecrets,
): Promise<SecretReferences> {
  async function writeSecret(name: string, value: string): Promise<string> {
    const key = `${keyPrefix}.${name}`;
    await keychain.setSecret(key, value);
    return key;
  }
  const hasHeaders = Object.keys(headers).length > 0;
  // One write at a time: after a failure, none may still be running when the cleanup starts.
  return {
    urlRef: await writeSecret('url', url),
    tokenRef: token === null ? null : await writeSecret('token', token),
    signingKeyRef: await writeSecret('signingKey', signingKey),
    headersRef: hasHeaders ? await writeSecret('headers', JSON.stringify(headers)) : undefined,
  };
}
