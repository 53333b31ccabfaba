import type { Row, Store } from 'tinybase/store';

/** Unlike `Store.setTable`, this accepts no rows. Listeners see only the net change. */
export function replaceTable(store: Store, tableId: string, rows: [string, Row][]): void {
  store.transaction(() => {
    store.delTable(tableId);
    rows.forEach(([rowId, row]) => store.setRow(tableId, rowId, row));
  });
}
