/** After this long without a result, a recognizer may begin a new phrase without closing the last. */
const PAUSE_MS = 1500;
/** A new phrase is first reported in fewer words than this. */
const OPENING_WORDS = 3;

const UNSPACED = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff';
/** A word, or one character of a script that is written without spaces. */
const WORD = new RegExp(`[${UNSPACED}]|[^\\s.,;:!?"“”…、。，？！${UNSPACED}]+`, 'g');

export interface Transcript {
  /** Typed text and earlier phrases, which no recognizer can change. */
  settled: string;
  phrase: string;
  /** `cut` is a phrase whose recognizer ended before giving its final form. */
  state: 'open' | 'final' | 'cut';
  heardAt: number;
}

export type TranscriptEvent = { type: 'heard'; text: string; final: boolean; at: number } | { type: 'ended' };

export function transcriptAfter(text: string): Transcript {
  return { settled: text, phrase: '', state: 'final', heardAt: 0 };
}

export function textOf({ settled, phrase }: Transcript): string {
  const needsSpace = phrase !== '' && /\S$/.test(settled);
  return needsSpace ? `${settled} ${phrase}` : settled + phrase;
}

/**
 * Recognizers disagree on whether a result holds everything so far or only the latest phrase, and they
 * do not always mark where a phrase ends. So each result is compared with the phrase before it.
 */
export function reduceTranscript(transcript: Transcript, event: TranscriptEvent): Transcript {
  if (event.type === 'ended')
    return transcript.state === 'open' ? { ...transcript, state: 'cut' } : transcript;
  const phrase = event.text.trim();
  if (phrase === '') return event.final ? { ...transcript, state: 'final' } : transcript;
  return {
    settled: replacesPhrase(transcript, event) ? transcript.settled : textOf(transcript),
    phrase,
    state: event.final ? 'final' : 'open',
    heardAt: event.at,
  };
}

function replacesPhrase(transcript: Transcript, heard: TranscriptEvent & { type: 'heard' }): boolean {
  const before = wordsOf(transcript.phrase);
  const after = wordsOf(heard.text);
  if (before.length === 0) return false;
  const kept = sharedCount(before, after) / before.length;
  const extendsIt = before.every((word, index) => word === after[index]);

  switch (transcript.state) {
    case 'final':
      // iOS 18 can give a final twice, or carry on from one that the module only guessed was final.
      return extendsIt && (before.length >= OPENING_WORDS || (heard.final && after.length === before.length));
    case 'cut':
      return heard.final && kept >= 0.5;
    case 'open': {
      const collapsed = after.length <= OPENING_WORDS && before.length >= after.length + 2 * OPENING_WORDS;
      if (collapsed && !heard.final) return false;
      if (extendsIt || heard.at - transcript.heardAt < PAUSE_MS) return true;
      if (heard.final) return before.length < OPENING_WORDS || kept >= 0.5;
      // In doubt both are kept: a doubled word can be deleted, and a lost one cannot be had back.
      return kept >= 0.5 && (after.length > before.length || after.length > OPENING_WORDS);
    }
  }
}

function wordsOf(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? [];
}

function sharedCount(before: string[], after: string[]): number {
  const unmatched = new Map<string, number>();
  for (const word of after) unmatched.set(word, (unmatched.get(word) ?? 0) + 1);
  return before.filter((word) => {
    const left = unmatched.get(word) ?? 0;
    unmatched.set(word, left - 1);
    return left > 0;
  }).length;
}
