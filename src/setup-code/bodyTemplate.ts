import { requestBodyFields } from './reference';

const placeholderPattern = /\{\{[^{}]*\}\}/g;
const knownPlaceholders = requestBodyFields.map(({ name }) => `{{${name}}}`);
const maxDepth = 8;

/** Returns the rule that `value`, a part of `body_template`, breaks; undefined if it is valid. */
export function findTemplateError(value: unknown, depth = 1): string | undefined {
  if (typeof value === 'string') {
    const placeholders = value.match(placeholderPattern) ?? [];
    return placeholders.every((placeholder) => knownPlaceholders.includes(placeholder))
      ? undefined
      : `has an unknown placeholder; expected one of ${knownPlaceholders.join(', ')}`;
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth > maxDepth) return `must be at most ${maxDepth} levels deep`;
  return Object.values(value)
    .map((child) => findTemplateError(child, depth + 1))
    .find((error) => error !== undefined);
}
