import type { Binding } from '../../modules/relay';

export type JsonObject = Record<string, unknown>;

type BindingFields = Omit<
  Binding,
  'id' | 'urlRef' | 'tokenRef' | 'signingKeyRef' | 'createdAt' | 'updatedAt'
>;

/** Every field but `targetSerial` and `secrets` is the `Binding` field of the same name. */
export interface SetupCode extends BindingFields {
  /** The serial of the only button that may use this code, in upper case; null for any button. */
  targetSerial: string | null;
  /** These belong in the keychain and nowhere else. */
  secrets: {
    /** Strict RFC 3986, with no fragment. Its authority is `host`. */
    url: string;
    token: string | null;
    /** The key that must sign the next code for this binding. */
    signingKey: string;
  };
}

/** What a rebind is checked against. */
export interface CurrentBinding {
  providerId: string;
  bindingVersion: number;
  signingKey: string;
}

export type RejectionReason =
  | 'malformed'
  | 'unsupported_version'
  | 'invalid_url'
  | 'issued_in_future'
  | 'provider_mismatch'
  | 'stale_version'
  | 'invalid_signature';

export interface Rejection {
  isAccepted: false;
  reason: RejectionReason;
  /** Technical text that names the field and its rule. It never holds a URL, token or key. */
  detail: string;
}

export type VerificationResult = { isAccepted: true; setupCode: SetupCode } | Rejection;
