import type { Queryable } from './queryable.ts';

const batchRowCount = 5000;

/** Runs `sql` once per batch of `rows`, with the batch as a JSON array in $1. */
export async function queryInBatches(
  db: Queryable,
  sql: string,
  rows: readonly object[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += batchRowCount) {
    await db.query(sql, [JSON.stringify(rows.slice(index, index + batchRowCount))]);
  }
}
