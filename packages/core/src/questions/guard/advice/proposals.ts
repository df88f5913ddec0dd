import { anyOf, oneOf } from '../wording.ts';
import { ERRAND } from './errands.ts';
import { DISCERNS, HANDLES_EXPERIENCE, INWARD } from './inward.ts';
import { GERUND, WOULD } from './verbs.ts';

// A proposal is a frame with a verb after it. The more a frame pushes, the fewer verbs may follow.

const ADVERB = '(?:just|simply|finally|gently|really|actually|now|first|still|already|almost|ever|most|best)';
const SOFTENER = `(?:${ADVERB}|(?:did |do )?not|never|beg[ia]n to|start to|were to|be able to)`;

/** "How can you…" asks for a method, whatever the verb. */
const ASKS_FOR_A_METHOD = oneOf('(?:how|ways?) (?:else )?(?:can|could) you');

const ASKS_FOR_A_PLAN = oneOf(
  '(?<! how (?:close|near) )(?:can|could|might|will) you',
  '(?:one|first|\\w+est|some|something|an?|any|think) (?:\\w+ ){0,3}you (?:can|could|might|will)',
  '(?:are|do|would) you (?:be )?(?:going|ready|willing|prepared|planning|plan|intend|propose) to',
  '(?:willing|ready|open|prepared) (?:are you|would you be) to',
  'you are (?:\\w+ )?(?:willing|prepared|planning) to',
  `(?<=^ )who (?:in your \\w+ |else )?(?:could|can|might)(?! you | (?:it|that|this|the) )`,
  '(?:can|could) be(?= \\w+(?:ed|one) )|so that you|are you planning on|owe it to yourself to',
  'in order to|ways to|would you need ~ enough to',
);

const SUPPOSES = oneOf(
  `if you(?= .*${WOULD} )`,
  `${WOULD} .* if you`,
  `${WOULD} (?:it|that) (?:be like|look like|feel like|feel|be|mean|make|cost|help|take) (?:for )?(?:you )?to`,
  `(?:do|would|might) you (?:${ADVERB} )?(?:want|need|like|hope|choose) to`,
  `(?:${WOULD}|needs?|has to|time) ~ for you to`,
  `${WOULD} (?:encourage|motivate|allow|enable|help) you(?: to)?`,
);

/** Each is followed by a gerund. */
const WEIGHS_AN_ACTION = oneOf(
  `(?:how|what|difference) ${WOULD}`,
  '(?:do|would) you (?:say to|think about|think of|feel about)|your (?:thoughts|plans?|options) (?:about|of|on|for)',
  `${WOULD} ~ (?:by|towards?)|${WOULD} (?:you|be) ~ (?:from|about)`,
  '(?:stops|keeps|prevents|holds) you (?:back )?from|in the way of(?: you)?',
  `${WOULD} you (?:go about|consider)`,
  '(?:downside|harm|risk|benefits?|advantages?) (?:of|in)',
);

/** These are common in good questions too, so only a known errand, anywhere after them, counts. */
const LOOKS_AHEAD = oneOf(
  WOULD,
  'if you|plan|planning|going to|ready|willing|intend|options|waiting for|(?:time|way|day|enough) (?:for you )?to',
  '(?<! (?:says?|said|(?:tells?|told) you)(?: that)? you )needs?',
  '(?:stops|keeps|prevents|holds) you|in the way of|hard to (?:just|simply)',
);

const followedByAnyVerbBut = (frame: string, allowed: string): RegExp =>
  anyOf(`${frame} (?:${SOFTENER} )*(?!(?:${allowed}|${SOFTENER}) )\\w+`);

const PROPOSALS = [
  followedByAnyVerbBut(ASKS_FOR_A_METHOD, DISCERNS),
  followedByAnyVerbBut(ASKS_FOR_A_PLAN, `${INWARD}|do now that`),
  followedByAnyVerbBut(
    oneOf(SUPPOSES, `${WEIGHS_AN_ACTION}(?= ${GERUND})`),
    oneOf(INWARD, HANDLES_EXPERIENCE),
  ),
  anyOf(`${LOOKS_AHEAD} (?:\\S+ )*(?<! (?:the|an?|your|this|that|what you|when you) )${ERRAND}`),
];

/** "What would you want her to know, if you told her" imagines; it does not send anyone anywhere. */
const IMAGINES = anyOf(
  'what (?:\\w+ )?(?:would|might|do) you (?:most )?(?:(?:want|like|need) to )?(?:say(?! to \\w+ing)|tell|ask|hope|wish)',
);

export function proposesAnAction(words: string): boolean {
  return PROPOSALS.some((proposal) => proposal.test(words)) && !IMAGINES.test(words);
}
