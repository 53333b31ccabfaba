export { extractSetupCode } from './extraction';
export { requestBodyFields, requestHeaders, setupCodeFields, signingRules } from './reference';
export { getCanonicalJson, signSetupCode } from './signature';
export type { CurrentBinding, JsonObject, Rejection, SetupCode, VerificationResult } from './types';
export { matchesSerial, parseSetupCode, verifySetupCode } from './verification';
