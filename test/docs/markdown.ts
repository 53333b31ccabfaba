import { readFileSync } from 'node:fs';
import path from 'node:path';

/** `fileName` is relative to `docs/`. */
export function readDocsFile(fileName: string): string {
  return readFileSync(path.resolve(__dirname, '../../docs', fileName), 'utf8');
}

function readSectionMarkdown(pageName: string, heading: string): string {
  const sections = readDocsFile(pageName).split(/^#+ /m);
  const section = sections.find((text) => text.startsWith(`${heading}\n`));
  if (section === undefined) throw new Error(`${pageName} has no heading "${heading}"`);
  return section;
}

/** Returns the code blocks of the whole page, or only those under `heading`. */
export function readCodeBlocks(pageName: string, language: string, heading?: string): string[] {
  const markdown = heading ? readSectionMarkdown(pageName, heading) : readDocsFile(pageName);
  const matches = markdown.matchAll(/^```(\w*)\n(.*?)^```$/gms);
  return [...matches].filter((match) => match[1] === language).map((match) => match[2]);
}

/** Returns the text between `heading` and the next heading, without code formatting. */
export function readSection(pageName: string, heading: string): string {
  return readSectionMarkdown(pageName, heading).replaceAll('`', '');
}

/** Returns the cells of the section's table, without its header. */
export function readTable(pageName: string, heading: string): string[][] {
  const lines = readSection(pageName, heading).match(/^\|.*\|$/gm) ?? [];
  return lines.slice(2).map((line) => line.split(/\s*\|\s*/).slice(1, -1));
}
