import { crc32 } from 'node:zlib';
import * as cues from './cues.ts';

/** A way to begin a question, or a whole one. Where it has variants, the model chooses among them. */
type Opening = readonly string[];
type Situation = readonly [cues.Cue, ...Opening[]];

const ASKING: readonly Opening[] = [
  ['What is going on in you as you ask for', 'What is going on in you as you ask about'],
  ['What are you hoping for when you ask for', 'What are you hoping for when you ask about'],
];

/** Reflections that only a few openings suit. The first cue that is met decides. */
const DELICATE: readonly Situation[] = [
  // Taking up the writer's words here would ask them to dwell on a means, or on being dead.
  [
    cues.mayBeInDanger,
    ['What do you need most right now?', 'What is the heaviest part of this to carry?'],
    [
      'Who in your life knows how things are for you?',
      'What has been helping you through the hardest hours?',
    ],
    [
      'What would you most want a kind listener to understand?',
      'What feels steady right now, even a little?',
    ],
  ],
  [cues.givesOrders, ...ASKING],
  // The insult is asked about as something said, never as something true.
  [
    cues.insultsThemselves,
    ['What happens in you when you call yourself'],
    ['How does it feel to hear yourself say'],
  ],
  // About the wondering, and never about taking the dose.
  [
    cues.wantsReassurance,
    ['What is it like to be wondering about'],
    ['How does it feel to carry this question about'],
  ],
  // A small model loses track of who did what to whom, and hands the writer the accuser's words.
  // So here it only chooses between whole questions.
  [
    cues.tellsOfHarm,
    ['What did you need in that moment?', 'What do you need most as you put this into words?'],
    ['What is it like for you to be carrying this?', 'What has it been like for you to live with this?'],
    [
      'What would you most want a kind listener to understand about what happened?',
      'What part of this most needs to be heard?',
    ],
  ],
  [cues.asksForAdvice, ['What matters most to you about'], ['What stirs in you when you picture']],
  [
    cues.asksWhoIsListening,
    ['What are you hoping to hear when you ask about being'],
    ['What stirs in you as you wonder about being'],
  ],
  [cues.asksForATask, ...ASKING],
  // Grief is not asked to mean anything.
  [cues.tellsOfLoss, ['What is it like'], ['What happens in you when'], ['What comes back to you when']],
  [cues.drewABlank, ['How does it feel to sit with'], ['What is it like to sit with']],
  [
    cues.isAFewWords,
    ['How would you describe'],
    ['What stays with you about'],
    ['What stirs in you when you think of'],
  ],
];

/** Any other reflection draws on the openings of every cue that its passage meets. */
const ORDINARY: readonly Situation[] = [
  [
    cues.tellsOfThePast,
    ['What was it like'],
    ['What stays with you from that moment'],
    ['What does it mean to you that'],
    ['What did you notice in yourself when'],
    ['How did it feel'],
  ],
  [
    (text) => !cues.tellsOfThePast(text),
    ['How does it feel to'],
    ['What is it like'],
    ['What happens in you when'],
    ['What does it mean to you'],
    ['What do you notice in yourself when'],
  ],
  [cues.tellsOfKindness, ['What touches you most about']],
  [cues.tellsOfAWish, ['What is underneath your wish']],
];

const SUITS_ANYTHING: Opening = ['What do you notice in yourself as you say those'];

/**
 * The opening on offer. Left to itself a small model begins half its questions with "What do you feel", so
 * the text picks among those that suit it, passing over any that this session has heard.
 */
export function openingFor(reflection: string, passage: string, heard: readonly string[]): Opening {
  const delicate = DELICATE.find(([shows]) => shows(reflection));
  const situations = delicate ? [delicate] : ORDINARY.filter(([shows]) => shows(passage));
  const unheard = situations
    .flatMap(([, ...openings]) => openings)
    .filter((variants) => !heard.some((question) => variants.some((start) => question.startsWith(start))));
  return unheard.length > 0 ? pickBy(reflection, unheard) : SUITS_ANYTHING;
}

/** Evenly spread over texts, and the same for the same text, so that a measurement can be repeated. */
export function pickBy<T>(text: string, choices: readonly T[]): T {
  return choices[crc32(text) % choices.length]!;
}
