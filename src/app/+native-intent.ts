/** Ignores every incoming link, so that no other app or web page can open a screen of this one. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
