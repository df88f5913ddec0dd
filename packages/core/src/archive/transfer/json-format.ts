import * as v from 'valibot';
import { CATEGORY_IDS } from '../../prompts/categories.ts';
import {
  AI_STATUSES,
  ASKERS,
  FAILURES,
  INPUT_MODES,
  PlannedSeconds,
  SKIP_REASONS,
  type Session,
} from '../../session/session.ts';
import { addDays, dayNumber } from '../../time/days.ts';
import { utf8, type Bytes, type OutgoingFile } from './files.ts';
import { refuse, type Refusal } from './refusal.ts';

const FORMAT = 'guided-reflection-journal';
const VERSION = 1;
const CHECKED_AT_A_TIME = 500;

// Date.parse would move 30 February into March.
const isRealDay = (day: string): boolean =>
  /^[12]\d{3}-\d\d-\d\d$/.test(day) && !Number.isNaN(dayNumber(day)) && addDays(day, 0) === day;

const Id = v.pipe(v.string(), v.regex(/^[\w.:-]{1,100}$/));
const Count = v.pipe(v.number(), v.integer(), v.minValue(0));
/** Tools that reformat JSON may write the same instant with another offset or precision. */
const Instant = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => isRealDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text))),
  v.transform((text) => new Date(text).toISOString()),
  v.check((text) => isRealDay(text.slice(0, 10))),
);

export const TurnRecord = v.object({
  id: Id,
  index: Count,
  reflectionText: v.string(),
  inputMode: v.picklist(INPUT_MODES),
  aiQuestion: v.nullish(v.string(), null),
  askedBy: v.nullish(v.picklist(ASKERS), null),
  aiStatus: v.picklist(AI_STATUSES),
  reason: v.nullish(v.picklist([...SKIP_REASONS, ...FAILURES]), null),
  createdAt: Instant,
});

export const SessionRecord = v.pipe(
  v.object({
    id: Id,
    date: v.pipe(v.string(), v.check(isRealDay)),
    startedAt: Instant,
    promptId: Id,
    promptText: v.string(),
    category: v.picklist(CATEGORY_IDS),
    plannedSeconds: PlannedSeconds,
    elapsedSeconds: Count,
    status: v.picklist(['sitting', 'reflecting', 'completed', 'abandoned']),
    updatedAt: Instant,
    turns: v.pipe(
      v.array(TurnRecord),
      v.sortItems((a, b) => a.index - b.index),
      v.check((turns) => new Set(turns.map(({ id }) => id)).size === turns.length),
      // A turn that someone took out by hand leaves no gap.
      v.mapItems((turn, index) => ({ ...turn, index })),
    ),
  }),
  v.forward(
    v.check((session) => session.elapsedSeconds <= session.plannedSeconds),
    ['elapsedSeconds'],
  ),
);

const Identity = v.object({ format: v.literal(FORMAT), version: v.optional(v.unknown()) });
const Envelope = v.object({
  version: v.literal(VERSION),
  exportedAt: Instant,
  sessions: v.custom<unknown[]>(Array.isArray),
});

/** Takes sessions a batch at a time, so that no journal is ever one string. */
export interface DocumentWriter {
  add(sessions: Session[]): void;
  finish(): OutgoingFile;
}

/** One session a line. */
export function jsonWriter(name: string, exportedAt: string): DocumentWriter {
  const parts = [
    utf8(`{"format":"${FORMAT}","version":${VERSION},"exportedAt":"${exportedAt}","sessions":[`),
  ];
  return {
    add(sessions) {
      if (sessions.length === 0) return;
      const lines = sessions.map((session) => `\n${JSON.stringify(session)}`).join(',');
      parts.push(utf8(parts.length > 1 ? `,${lines}` : lines));
    },
    finish: () => ({ name: `${name}.json`, mimeType: 'application/json', parts: [...parts, utf8('\n]}\n')] }),
  };
}

export interface JsonExport {
  kind: 'read';
  exportedAt: string;
  sessions: Session[];
}

/** Every session is checked before any is returned. `breathe` lets the screen draw meanwhile. */
export async function readJson(bytes: Bytes, breathe: () => Promise<void>): Promise<JsonExport | Refusal> {
  const parsed = parse(bytes);
  if (parsed.kind === 'refused') return parsed;
  const { json } = parsed;
  if (!v.is(Identity, json)) return refuse('foreign');
  if (typeof json.version === 'number' && json.version > VERSION) return refuse('newer');
  const envelope = v.safeParse(Envelope, json, { abortEarly: true });
  if (!envelope.success) return refuse('damaged', `its field ${v.getDotPath(envelope.issues[0])}`);

  const sessions: Session[] = [];
  for (const record of envelope.output.sessions) {
    if (sessions.length % CHECKED_AT_A_TIME === 0) await breathe();
    const session = v.safeParse(SessionRecord, record, { abortEarly: true });
    if (!session.success) {
      const field = v.getDotPath(session.issues[0]);
      return refuse('damaged', `session ${sessions.length + 1}${field ? `, at ${field}` : ''}`);
    }
    sessions.push(session.output);
  }
  return { kind: 'read', exportedAt: envelope.output.exportedAt, sessions };
}

function parse(bytes: Bytes): { kind: 'parsed'; json: unknown } | Refusal {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes).trim();
  } catch {
    return refuse('encoding');
  }
  if (text === '') return refuse('empty');
  try {
    return { kind: 'parsed', json: JSON.parse(text) };
  } catch {
    if (!text.includes(`"${FORMAT}"`)) return refuse('foreign');
    const isCutOff = text.startsWith('{') && !text.endsWith('}');
    return isCutOff ? refuse('cut-off') : refuse('damaged', 'its JSON syntax');
  }
}
