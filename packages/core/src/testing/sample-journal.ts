import { joinBytes, type Bytes } from '../archive/transfer/files.ts';
import { jsonWriter } from '../archive/transfer/json-format.ts';
import { PROMPTS } from '../prompts/catalogue.ts';
import { CATEGORY_IDS } from '../prompts/categories.ts';
import type { Session, Turn } from '../session/session.ts';
import { addDays, dayNumber, type Day } from '../time/days.ts';
import { SAMPLE_QUESTIONS, SAMPLE_SENTENCES, SAMPLE_SLOTS } from './sample-words.ts';

const TEN_YEARS = 3650;
const HOUR_MS = 3_600_000;

export interface SampleOptions {
  count: number;
  /** The date of the newest session. */
  lastDay: Day;
  /** How many days they are spread over. By default one a day, and never more than ten years. */
  days?: number;
  seed?: number;
}

/** Finished sessions, oldest first, for `archive.merge`. The same options give the same journal. */
export function sampleJournal({
  count,
  lastDay,
  days = Math.min(count, TEN_YEARS),
  seed = 1,
}: SampleOptions): Session[] {
  const below = seededIntegers(seed);
  const pick = <Item>(items: readonly Item[]): Item => items[below(items.length)]!;
  const fill = (pattern: string): string => {
    const text = pattern.replace(/\{(\w+)\}/g, (_, slot: string) => pick(SAMPLE_SLOTS[slot]!));
    return text.charAt(0).toUpperCase() + text.slice(1);
  };

  return Array.from({ length: count }, (_, number): Session => {
    const daysAgo = ((count - 1 - number) * days) / count;
    const date = addDays(lastDay, -Math.floor(daysAgo));
    const start = Date.parse(`${date}T08:00:00Z`) - Math.round((daysAgo % 1) * 6 * HOUR_MS);
    const category = CATEGORY_IDS[dayNumber(date) % CATEGORY_IDS.length]!;
    const prompt =
      PROMPTS[category][Math.floor(dayNumber(date) / CATEGORY_IDS.length) % PROMPTS[category].length]!;
    const plannedSeconds = pick([3, 5, 5, 10, 10, 15, 20]) * 60;
    const id = `sample-${seed}-${date}-${number}`;
    const afterMinutes = (minutes: number): string =>
      new Date(start + (plannedSeconds + minutes * 60) * 1000).toISOString();

    const turns = Array.from({ length: pick([1, 2, 3, 3, 4, 5]) }, (_, index): Turn => {
      const first = below(SAMPLE_SENTENCES.length);
      const sentences = Array.from({ length: 3 + below(6) }, (_, offset) =>
        fill(SAMPLE_SENTENCES[(first + offset * 7) % SAMPLE_SENTENCES.length]!),
      );
      return {
        id: `${id}-${index}`,
        index,
        reflectionText: sentences.join(' '),
        inputMode: pick(['voice', 'typed'] as const),
        aiQuestion: fill(pick(SAMPLE_QUESTIONS)),
        askedBy: 'stand-in',
        aiStatus: 'ok',
        reason: null,
        createdAt: afterMinutes(index + 1),
      };
    });
    return {
      id,
      date,
      startedAt: new Date(start).toISOString(),
      promptId: prompt.id,
      promptText: prompt.text,
      category,
      plannedSeconds,
      elapsedSeconds: below(10) === 0 ? plannedSeconds - 60 : plannedSeconds,
      status: 'completed',
      updatedAt: afterMinutes(turns.length + 1),
      turns,
    };
  });
}

/** One session on `date` with these reflections and no questions. */
export function sampleSession(date: Day, reflections: string[], changes: Partial<Session> = {}): Session {
  const session = { ...sampleJournal({ count: 1, lastDay: date })[0]!, ...changes };
  const turns = reflections.map((reflectionText, index): Turn => ({
    ...session.turns[0]!,
    id: `${session.id}-${index}`,
    index,
    reflectionText,
    aiQuestion: null,
    askedBy: null,
    aiStatus: 'skipped',
    reason: 'unsent',
  }));
  return { ...session, turns };
}

/** These sessions as the file that Export as JSON would make. */
export function sampleExport(sessions: Session[]): Bytes {
  const writer = jsonWriter('sample', sessions.at(-1)?.updatedAt ?? new Date(0).toISOString());
  writer.add(sessions);
  return joinBytes(writer.finish().parts);
}

/** A Lehmer generator, which is plenty for choosing words. */
function seededIntegers(seed: number): (bound: number) => number {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed * 7919) % (modulus - 1)) + 1;
  return (bound) => (state = (state * 48_271) % modulus) % bound;
}
