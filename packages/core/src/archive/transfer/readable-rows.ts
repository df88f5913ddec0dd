import type { Sql } from '../../storage/database.ts';

const ROWS_AT_A_TIME = 200;
// Slow growth, so that a probe seldom jumps over sound pages that lie between two bad ones.
const PROBE_GROWTH = 1.25;

/**
 * Every row of a table that can still be read. One bad page fails any query that touches it, so this reads
 * up to the damage from both ends, probes for sound rows in between, and starts again on each side of one.
 * When both ends are damaged, probes spread out from `landmark`, a row number near the table's own.
 */
export async function readableRows<Row>(
  driver: Sql,
  table: string,
  columns: string,
  landmark: number,
): Promise<Row[]> {
  type Numbered = Row & { rowNumber: number };
  const found: Numbered[] = [];

  /** Null when the read met damage. Both bounds are left out. */
  const read = (
    low: number,
    high: number,
    order: 'ASC' | 'DESC',
    limit: number,
  ): Promise<Numbered[] | null> =>
    driver
      .all<Numbered>(
        `SELECT rowid AS rowNumber, ${columns} FROM ${table} WHERE rowid > ? AND rowid < ? ORDER BY rowid ${order} LIMIT ?`,
        [low, high, limit],
      )
      .then(
        // A damaged page can also give rows that lie outside the bounds asked for.
        (rows) => (rows.every(({ rowNumber }) => rowNumber > low && rowNumber < high) ? rows : null),
        () => null,
      );

  /** Returns the last sound row before the damage, or null on reaching the other end. */
  async function readUntilDamage(low: number, high: number, order: 'ASC' | 'DESC'): Promise<number | null> {
    let edge = order === 'ASC' ? low : high;
    for (let limit = ROWS_AT_A_TIME; limit > 0;) {
      const rows = await (order === 'ASC' ? read(edge, high, order, limit) : read(low, edge, order, limit));
      const last = rows?.at(-1);
      if (!rows) limit >>= 1;
      else if (!last) return null;
      else {
        found.push(...rows);
        edge = last.rowNumber;
      }
    }
    return edge;
  }

  async function readBetween(from: number, to: number): Promise<void> {
    const low = await readUntilDamage(from, to, 'ASC');
    const high = low === null ? null : await readUntilDamage(low, to, 'DESC');
    if (low === null || high === null) return;
    for (let step = 1; step < high - low; step = Math.ceil(step * PROBE_GROWTH)) {
      for (const probe of [low + step, high - step, landmark + step, landmark - step]) {
        if (probe <= low || probe >= high) continue;
        const [row] = (await read(probe, high, 'ASC', 1)) ?? [];
        if (!row) continue;
        found.push(row);
        await readBetween(low, row.rowNumber);
        return readBetween(row.rowNumber, high);
      }
    }
  }

  await readBetween(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);
  return found;
}
