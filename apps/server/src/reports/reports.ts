import type { QuestionReport } from '@journal/core/api/deepen.ts';
import type { Database } from '../database/schema.ts';
import { DAY } from '../durations.ts';
import { randomToken } from '../keys.ts';

export const REPORT_DAYS = 30;

export async function saveReport(db: Database, { question, reason }: QuestionReport): Promise<void> {
  // Only the day is kept: an exact time could be matched with a proxy's log.
  const today = Math.floor(Date.now() / DAY) * DAY;
  await db
    .insertInto('reports')
    .values({
      id: randomToken(16),
      // Reports are read in a terminal, which obeys control characters.
      question: question.replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]+/gu, ' '),
      reason,
      expires_at: today + REPORT_DAYS * DAY,
    })
    .execute();
}

/** Oldest first. */
export async function listReports(db: Database): Promise<(QuestionReport & { day: string })[]> {
  const rows = await db
    .selectFrom('reports')
    .selectAll()
    .where('expires_at', '>', Date.now())
    .orderBy('expires_at')
    .orderBy('id')
    .execute();
  return rows.map(({ question, reason, expires_at }) => ({
    day: new Date(expires_at - REPORT_DAYS * DAY).toISOString().slice(0, 10),
    reason,
    question,
  }));
}
