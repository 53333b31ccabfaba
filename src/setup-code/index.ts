export { requestBodyFields, requestHeaders, setupCodeFields, signingRules } from './reference';
export { getCanonicalJson, signSetupCode } from './signature';
export type { CurrentBinding, JsonObject, Rejection, SetupCode, Verdict } from './types';
export { matchesSerial, parseSetupCode, verifySetupCode } from './verification';
