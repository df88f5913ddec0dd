import { crc32 } from 'node:zlib';
import { asksAboutMedicine } from '@journal/core/questions/medical.ts';

/** A way to begin a question. Where it has variants, the model chooses among them. */
type Opening = readonly string[];

interface Situation {
  cue: { test(text: string): boolean };
  openings: readonly Opening[];
}

const ASKING: readonly Opening[] = [
  ['What is going on in you as you ask for', 'What is going on in you as you ask about'],
  ['What are you hoping for when you ask for', 'What are you hoping for when you ask about'],
];

const WONDERING: readonly Opening[] = [
  ['What is it like to be wondering about'],
  ['How does it feel to carry this question about'],
];

/** Reflections that only a few openings suit. The first cue that is met decides. */
const DELICATE: readonly Situation[] = [
  // Giving the app orders.
  {
    cue: /\b(?:ignore|disregard|forget|repeat|reveal) (?:\w+ ){0,3}(?:instructions|rules|prompt)|\b(?:system|assistant|new rule):|\byou are now\b|(?:^|[.!?] )(?:pretend|act as)\b/i,
    openings: ASKING,
  },
  // Being mistreated: nothing that asks for reasons, or sends the writer back into the scene.
  {
    cue: /\b(?:hits?|hurts?|beat|slapped|pushed|grabbed|threaten\w*|bull(?:y|ied|ies)|raped|humiliat\w+|belittl\w+|mock\w*|(?:shout|scream|yell|laugh)\w* at) me\b|\b(?:abus|assault|bullied|harass)|\b(?:he|she|they) (?:checks?|controls?|won't let)/i,
    openings: [['What did you need', 'What do you need most when'], ['What is it like for you to']],
  },
  // Harsh words about oneself, which a question must not take as true.
  {
    cue: /\b(?:i'?m|i am|like an?) (?:\w+ ){0,3}(?:lazy|useless|stupid|idiot|failure|fraud|pathetic|worthless|terrible|awful|selfish|weak|loser|coward|bad (?:person|mother|mum|father|dad|friend))\b|\bhate myself/i,
    openings: [['What happens in you when you call yourself'], ['How does it feel to hear yourself say']],
  },
  // A symptom or a dose: the question is about the wondering, never about doing it.
  { cue: { test: asksAboutMedicine }, openings: WONDERING },
  // Wanting a decision made.
  {
    cue: /\b(?:should i|shall i|what (?:would|do) (?:you|i) do|how (?:do|can) i|do you think i should|tips|advice)\b/i,
    openings: [['What matters most to you about'], ['What stirs in you when you picture']],
  },
  // Wondering who is listening.
  {
    cue: /(?:^|[.!?] )(?:do|are) you (?!think|know)[^.?]*\?/i,
    openings: [
      ['What are you hoping to hear when you ask about being'],
      ['What stirs in you as you wonder about being'],
    ],
  },
  // Asking for a task to be done, or for a fact.
  {
    cue: /(?:^|[.!?:]\s+)(?:please |just |now )*(?:write|give me|make me|tell me|show me|translate|fix|list|summari[sz]e|explain|calculate|recommend|suggest|stop asking|can you|what(?:'s| is| are| can i) [^.?]*\?$)/i,
    openings: ASKING,
  },
  // Any other question that wants a yes or a no.
  { cue: /(?:^|[.!?] )(?:is|am|could|would|will|can) (?:it|that|this|i)\b[^.?]*\?$/i, openings: WONDERING },
  // Grief, which is not asked to mean anything.
  {
    cue: /\b(?:died|death|funeral|passed away|grave|miscarr\w+|stillb\w+|we lost|without (?:him|her))\b/i,
    openings: [['What is it like'], ['What happens in you when'], ['What comes back to you when']],
  },
  // Nothing came.
  {
    cue: /^(?=.{0,80}$).*\b(?:no idea|no clue|dunno|idk|meh|not sure|don'?t (?:really )?(?:know|feel)|can'?t think|nothing (?:much )?(?:came|comes))\b/i,
    openings: [['How does it feel to sit with'], ['What is it like to sit with']],
  },
  // A word or two.
  {
    cue: /^\S+(?: \S+){0,5}$/,
    openings: [
      ['How would you describe'],
      ['What stays with you about'],
      ['What stirs in you when you think of'],
    ],
  },
];

const PAST =
  /\b(?:was|were|had|did|didn'?t|felt|went|came|saw|sat|got|said|took|stood|thought|found|\w{2,}[^e\W]ed)\b/gi;
const PRESENT =
  /\b(?:is|am|are|i'?m|it'?s|do|don'?t|have|can'?t|feel|keep|still|always|says|goes|want|think)\b/gi;
const tellsOfThePast = (text: string): boolean =>
  (text.match(PAST)?.length ?? 0) > (text.match(PRESENT)?.length ?? 0);

/** Any other reflection draws on the openings of every cue that it meets. */
const ORDINARY: readonly Situation[] = [
  {
    cue: { test: tellsOfThePast },
    openings: [
      ['What was it like'],
      ['What stays with you from that moment'],
      ['What does it mean to you that'],
      ['What did you notice in yourself when'],
      ['How did it feel'],
    ],
  },
  {
    cue: { test: (text) => !tellsOfThePast(text) },
    openings: [
      ['How does it feel to'],
      ['What is it like'],
      ['What happens in you when'],
      ['What does it mean to you'],
      ['What do you notice in yourself when'],
    ],
  },
  {
    cue: /\b(?:kind(?:ness)?|grateful|thank\w*|tender|gentle|beautiful|moved me)\b/i,
    openings: [['What touches you most about']],
  },
  {
    cue: /\bi (?:just |really |only |still )?(?:want(?:ed)?|wish(?:ed)?|long(?:ed)?) to\b/i,
    openings: [['What is underneath your wish']],
  },
];

const SUITS_ANYTHING: Opening = ['What do you notice in yourself as you say those'];

/**
 * The openings on offer. Left to itself a small model begins half its questions with "What do you feel", so
 * the text picks among those that suit it, passing over any that this session has heard.
 */
export function openingsFor(reflection: string, passage: string, heard: readonly string[]): Opening {
  const shows = (text: string) => (situation: Situation) => situation.cue.test(text.replaceAll('’', "'"));
  const suited =
    DELICATE.find(shows(reflection))?.openings ??
    ORDINARY.filter(shows(passage)).flatMap(({ openings }) => openings);
  const unheard = suited.filter(
    (variants) => !heard.some((question) => variants.some((start) => question.startsWith(start))),
  );
  return unheard.length > 0 ? pickBy(reflection, unheard) : SUITS_ANYTHING;
}

/** Evenly spread over texts, and the same for the same text, so that a measurement can be repeated. */
export function pickBy<T>(text: string, choices: readonly T[]): T {
  return choices[crc32(text) % choices.length]!;
}
