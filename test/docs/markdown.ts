import { readFileSync } from 'node:fs';
import path from 'node:path';

function readPage(pageName: string): string {
  return readFileSync(path.resolve(__dirname, '../../docs', pageName), 'utf8');
}

export function readCodeBlocks(pageName: string, language: string): string[] {
  const matches = readPage(pageName).matchAll(/^```(\w*)\n(.*?)^```$/gms);
  return [...matches].filter((match) => match[1] === language).map((match) => match[2]);
}

/** Returns the text between `heading` and the next heading, without code formatting. */
export function readSection(pageName: string, heading: string): string {
  const sections = readPage(pageName).split(/^#+ /m);
  const section = sections.find((text) => text.startsWith(`${heading}\n`));
  if (section === undefined) throw new Error(`${pageName} has no heading "${heading}"`);
  return section.replaceAll('`', '');
}

/** Returns the cells of the section's table, without its header. */
export function readTable(pageName: string, heading: string): string[][] {
  const lines = readSection(pageName, heading).match(/^\|.*\|$/gm) ?? [];
  return lines.slice(2).map((line) => line.split(/\s*\|\s*/).slice(1, -1));
}
