/** Formats an ISO 8601 time in the phone's locale and time zone. */
export function formatTime(isoTime: string, precision: 'minute' | 'second' = 'second'): string {
  return new Date(isoTime).toLocaleString(undefined, {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    second: precision === 'second' ? '2-digit' : undefined,
  });
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** Uses the largest unit that divides `seconds` evenly. */
export function formatDuration(seconds: number): string {
  if (seconds % 3600 === 0) return formatCount(seconds / 3600, 'hour');
  if (seconds % 60 === 0) return formatCount(seconds / 60, 'minute');
  return formatCount(seconds, 'second');
}

/** Joins the parts that are present. */
export function joinParts(parts: (string | false | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
