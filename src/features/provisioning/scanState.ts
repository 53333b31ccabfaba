import { atom } from 'jotai';

export interface Scan {
  text: string;
  isPasted: boolean;
  /** The button that the user chose or paired, or that Scan QR was opened for. */
  buttonId: string | undefined;
}

/** The code on the confirmation sheet. It holds secrets, so it never goes into a route. */
export const scanAtom = atom<Scan | null>(null);

export const chooseButtonAtom = atom(null, (_get, set, buttonId: string) =>
  set(scanAtom, (scan) => scan && { ...scan, buttonId }),
);
