import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { ButtonConfiguration } from '../../../modules/relay';
import {
  findButtonNameError,
  getVisibleName,
  maxButtonNameLength,
  normalizeButtonName,
} from '../../setup-code';

export type NameResult = { name: string; error?: undefined } | { name?: undefined; error: string };

const errorMessages = {
  empty: 'Enter a name.',
  tooLong: `Use at most ${maxButtonNameLength} characters.`,
};

export function listOtherNames(buttons: ButtonConfiguration[], buttonId: string): string[] {
  return buttons.filter(({ id }) => id !== buttonId).map(({ name }) => name);
}

/** Ignores case and invisible characters. */
export function isDuplicateName(name: string, otherNames: string[]): boolean {
  const getComparisonKey = (text: string): string => getVisibleName(text).toLowerCase();
  return otherNames.map(getComparisonKey).includes(getComparisonKey(name));
}

export function parseButtonName(text: string, otherNames: string[]): NameResult {
  const name = normalizeButtonName(text);
  const error = findButtonNameError(name);
  if (error) return { error: errorMessages[error] };
  if (isDuplicateName(name, otherNames)) return { error: 'Another button has this name.' };
  return { name };
}

export function getDefaultButtonName(otherNames: string[]): string {
  let number = otherNames.length + 1;
  while (isDuplicateName(`Button ${number}`, otherNames)) number += 1;
  return `Button ${number}`;
}

export function isDefaultButtonName(name: string): boolean {
  return /^Button \d+$/.test(name);
}

/** Returns `name`, with a number such as " (2)" if another button has it. */
export function getUniqueButtonName(name: string, otherNames: string[]): string {
  let uniqueName = name;
  for (let number = 2; isDuplicateName(uniqueName, otherNames); number += 1) {
    uniqueName = appendSuffix(name, ` (${number})`);
  }
  return uniqueName;
}

/** Truncates `name` so that the result stays within the length limit. */
function appendSuffix(name: string, suffix: string): string {
  const characters = [...splitGraphemes(name)];
  while (findButtonNameError(characters.join('') + suffix) === 'tooLong') characters.pop();
  return normalizeButtonName(characters.join('') + suffix);
}
