export {
  findButtonNameError,
  getVisibleName,
  maxButtonNameLength,
  normalizeButtonName,
} from './buttonName';
export { extractSetupCode, resemblesSetupCode, type ExtractionFailure } from './extraction';
export { requestBodyFields, requestHeaders, setupCodeFields, signingRules } from './reference';
export { getCanonicalJson, signSetupCode } from './signature';
export type { CurrentBinding, JsonObject, Rejection, SetupCode, VerificationResult } from './types';
export { findSigningKey, matchesSerial, parseSetupCode, verifySetupCode } from './verification';
