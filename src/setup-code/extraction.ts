/** Returns the JSON text of the code in `pastedText`, which may hold other text around it. */
export function extractSetupCode(pastedText: string): string {
  const startIndex = pastedText.indexOf('{');
  const endIndex = pastedText.lastIndexOf('}');
  return startIndex >= 0 && endIndex > startIndex
    ? pastedText.slice(startIndex, endIndex + 1)
    : pastedText;
}
