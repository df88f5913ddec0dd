import * as v from 'valibot';
import { SESSION_COLUMNS, TURN_COLUMNS } from '../../session/records.ts';
import { MIN_SECONDS, type Session, type Turn } from '../../session/session.ts';
import type { Sql } from '../../storage/database.ts';
import { timestamp, type Clock } from '../../time/clock.ts';
import { localDay } from '../../time/days.ts';
import { saveFile, type Files, type Saved } from './files.ts';
import { jsonWriter, SessionRecord, TurnRecord } from './json-format.ts';
import { readableRows } from './readable-rows.ts';

const LONG_AGO = new Date(0).toISOString();
const Words = v.object({ sessionId: v.string(), reflectionText: v.pipe(v.string(), v.trim(), v.nonEmpty()) });

type Row = Record<string, unknown>;

/**
 * Saves whatever can still be read as a JSON export. It goes straight to the driver and writes nothing, so it
 * works on a journal that is damaged, on a full disk, or too new to open.
 */
export async function rescueJournal(
  driver: Sql,
  clock: Clock,
  files: Files,
): Promise<Saved | { kind: 'nothing' }> {
  const now = timestamp(clock);
  const sessions = await readableSessions(driver, now);
  if (sessions.length === 0) return { kind: 'nothing' };
  const writer = jsonWriter(`reflections-rescued-${clock.today()}`, now);
  for (const session of sessions) writer.add([session]);
  return saveFile(files, writer.finish(), sessions.length);
}

async function readableSessions(driver: Sql, now: string): Promise<Session[]> {
  const read = (table: string, columns: string, landmark = 0): Promise<Row[]> =>
    readableRows<Row>(driver, table, columns, landmark);
  // With this on, SQLite reads a file that is shorter than its header says.
  const tolerate = (state: 'ON' | 'OFF'): Promise<void> =>
    driver.exec(`PRAGMA writable_schema = ${state}`).catch(() => undefined);
  await tolerate('ON');
  const sessionRows = await read('sessions', SESSION_COLUMNS, Date.parse(now));
  const turnRows = await read('turns', `session_id AS sessionId, ${TURN_COLUMNS}`);
  const draftRows = await read(
    'drafts',
    'session_id AS sessionId, text AS reflectionText, input_mode AS inputMode',
  );
  await tolerate('OFF');

  const sessions = new Map<string, Session>();
  for (const row of sessionRows) {
    const parsed = v.safeParse(SessionRecord, { ...row, turns: [] });
    if (parsed.success) sessions.set(parsed.output.id, parsed.output);
  }
  [...turnRows, ...draftRows].forEach((row, number) => {
    const words = v.safeParse(Words, row);
    if (!words.success) return;
    const { sessionId, reflectionText } = words.output;
    const parsed = v.safeParse(TurnRecord, row);
    const owner = sessions.get(sessionId);
    const turn = parsed.success
      ? parsed.output
      : unsentTurn(number, reflectionText, row, owner?.updatedAt ?? now);
    const session = owner ?? lostSession(sessionId, number, turn.createdAt);
    sessions.set(sessionId, session);
    if (!session.turns.some(({ id }) => id === turn.id)) session.turns.push(turn);
  });

  return [...sessions.values()]
    .map((session) => ({
      ...session,
      turns: session.turns.sort((a, b) => a.index - b.index).map((turn, index) => ({ ...turn, index })),
    }))
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
}

/** A draft, or a turn of which only the words are sound. It goes last in its session. */
function unsentTurn(number: number, reflectionText: string, row: Row, createdAt: string): Turn {
  return {
    id: `rescued-${number}`,
    index: Number.MAX_SAFE_INTEGER,
    reflectionText,
    inputMode: row.inputMode === 'voice' ? 'voice' : 'typed',
    aiQuestion: null,
    askedBy: null,
    aiStatus: 'skipped',
    reason: 'unsent',
    createdAt,
  };
}

/** Holds words whose session is unreadable. It is older than any real copy, which a backup can bring back. */
function lostSession(id: string, number: number, startedAt: string): Session {
  return {
    id: v.is(TurnRecord.entries.id, id) ? id : `rescued-${number}`,
    date: localDay(Date.parse(startedAt)),
    startedAt,
    promptId: 'lost',
    promptText: 'These words were rescued. Their prompt and category could not be read.',
    category: 'impermanence',
    plannedSeconds: MIN_SECONDS,
    elapsedSeconds: 0,
    status: 'completed',
    updatedAt: LONG_AGO,
    turns: [],
  };
}
