import type { Binding } from '../../modules/relay';

export type JsonObject = Record<string, unknown>;

type BindingFields = Omit<
  Binding,
  'id' | 'urlRef' | 'tokenRef' | 'signingKeyRef' | 'headersRef' | 'createdAt' | 'updatedAt'
>;

/** The fields that a `Binding` stores, and those that only setup uses. */
export interface SetupCode extends BindingFields {
  /** The serial of the only button that may use this code, in upper case; null for any button. */
  targetSerial: string | null;
  /** The default name of a button that is paired for this code. */
  buttonName?: string;
  sendTestOnConfirm?: boolean;
  /** These belong in the keychain and nowhere else. */
  secrets: {
    /** Strict RFC 3986, with no fragment. Its authority is `host`. */
    url: string;
    token: string | null;
    /** The key that must sign the next code for this binding. */
    signingKey: string;
    headers: Record<string, string>;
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
