export const mask = '••••';
const minLengthForSuffix = 12;

/** Shows the last four characters, unless they would be a large part of `secret`. */
export function maskSecret(secret: string): string {
  return secret.length < minLengthForSuffix ? mask : mask + secret.slice(-4);
}

export function maskSerial(serial: string): string {
  return mask + serial.slice(-4);
}
