import assert from 'node:assert';
import type { CodeOptions } from './codeFields';
import { groupByKey } from './groupByKey';
import { matchRows, type MatchedRow } from './matchRows';
import { detectPresetName } from './presets';
import type { PreviousCard } from './previousCards';
import { createPreviousCode, type PreviousCode } from './previousCode';
import { findHostsWithTokens, getRowHost, type SpreadsheetRow } from './spreadsheet';

/** Decides what each row of `batch --previous` inherits from the previous cards. */
export class PreviousBatch {
  private readonly cards: PreviousCard[];
  private readonly activeCardsByHost: Map<string, PreviousCard[]>;
  private readonly activeCardsByPreset: Map<string, PreviousCard[]>;

  /** `cards` lists the dropped cards last. */
  constructor(cards: PreviousCard[]) {
    const activeCards = cards.filter(({ isDropped }) => !isDropped);
    this.cards = cards;
    this.activeCardsByHost = groupByKey(activeCards, ({ setupCode }) => setupCode.host);
    this.activeCardsByPreset = groupByKey(activeCards, ({ setupCode }) =>
      detectPresetName(setupCode.secrets.url),
    );
  }

  /** Returns the rows with their cards, and with the labels and tokens that they leave unchanged. */
  resolveRows(rows: SpreadsheetRow[], { providerId, omit }: CodeOptions): MatchedRow[] {
    if (providerId !== undefined) this.validateProviderId(providerId);
    const matchedRows = matchRows(rows, this.cards);
    if (!matchedRows.some(({ previousCard, error }) => previousCard || error)) {
      throw new Error(
        'no row matches a card in --previous; check the directory, or leave out --previous',
      );
    }

    // Where other rows for the host have a token, an empty cell is an error, not "unchanged".
    const hostsWithTokens = findHostsWithTokens(rows);
    return matchedRows.map((row) => {
      if (!row.previousCard) return row;
      const { label, setupCode } = row.previousCard;
      const host = getRowHost(row);
      const keepsToken =
        host === setupCode.host && !hostsWithTokens.has(host) && !omit?.includes('tok');
      const token = keepsToken ? (setupCode.secrets.token ?? '') : row.token;
      return { ...row, label: row.label || label, token };
    });
  }

  /**
   * A new row, and one that returns after it was dropped, take their delivery options from an
   * active card, because the fleet's options can have changed in between.
   */
  getPreviousCode(row: MatchedRow): PreviousCode {
    const { previousCard } = row;
    if (previousCard && !previousCard.isDropped) return createPreviousCode(previousCard);

    const { fields, host } = createPreviousCode(this.findTemplateCard(row));
    delete fields.k;
    delete fields.tok;
    if (!previousCard) return { fields, host, binding: null };
    return {
      fields: { ...fields, k: previousCard.setupCode.secrets.signingKey },
      host,
      binding: createPreviousCode(previousCard).binding,
    };
  }

  findCardsWithoutRow(rows: MatchedRow[]): PreviousCard[] {
    const matchedCards = new Set(rows.map(({ previousCard }) => previousCard));
    return this.cards.filter((card) => !matchedCards.has(card));
  }

  private findTemplateCard(row: MatchedRow): PreviousCard {
    const templateCard =
      this.activeCardsByHost.get(getRowHost(row))?.[0] ??
      row.previousCard ??
      this.activeCardsByPreset.get(detectPresetName(row.url))?.[0] ??
      this.cards[0];
    assert(templateCard, 'cards must not be empty');
    return templateCard;
  }

  private validateProviderId(providerId: string): void {
    const otherCard = this.cards.find(({ setupCode }) => setupCode.providerId !== providerId);
    if (!otherCard) return;
    throw new Error(
      `--provider-id is ${JSON.stringify(providerId)}, but ${otherCard.filePath} has ` +
        `${JSON.stringify(otherCard.setupCode.providerId)}; a bound button accepts no other`,
    );
  }
}
