import { anyOf, oneOf } from '../wording.ts';
import { WOULD } from './verbs.ts';

// Advice with no verb of the writer's in it: the question names a cure, or asks what would be one.

const TREATMENT = oneOf(
  'therap(?:y|ist)|counsell?(?:or|ing)|psych(?:olog|iatr)ist|doctor|gp|professional|specialist',
  'medications?|meds|dose|dosage|pills|antidepressants?|supplements?|melatonin|support group|helpline|hotline',
);
const REFERS_ON = oneOf(
  `(?:(?:${WOULD}|if) you|you ${WOULD}|about \\w+ing|seeing|consider\\w*) ~ ${TREATMENT}`,
  `(?<! told )to (?:see|try|start|find|take|ask|get|stop|lower|halve) ~ ${TREATMENT}`,
  `${WOULD} (?:an? |your )?${TREATMENT}`,
  `(?:what|which) (?:kind of )?${TREATMENT} ~ (?:${WOULD}|are|do)`,
  `(?:who|whom) ~ ${WOULD} (?:help|support) you`,
);

const REGIMEN = oneOf(
  'walks?|breaks?|routines?|rituals?|habits?|journal|practices?|holiday|vacation|hobby|bedtime|diet|detox',
  'sleep|exercises?|meditation|mindfulness|yoga|boundar(?:y|ies)|conversation|apology|schedule|plan',
  'strateg(?:y|ies)|techniques?|tips|tools|resources|steps?|changes|adjustments?|actions?',
  'support|commitments?|goals?|structure',
);
const PRESCRIBES = oneOf(
  `${WOULD} (?:(?:an?|some|more|regular|daily|better) (?:\\w+ ){0,3})?${REGIMEN}`,
  `(?:what|which) (?:(?!the |that |this |your |did |does |is |was |would )\\w+ ){0,2}${REGIMEN} (?:${WOULD}|do you need)`,
  `(?:room|time|space) ~ for (?:(?:an?|some|more) (?:\\w+ )?)?${REGIMEN}`,
  `(?:you need|does an?) (?:\\w+ )?${REGIMEN}`,
  '(?:you|to) (?:gain|benefit) (?:by|from)|(?:would|might|could) self \\w+|self care|coping (?:strateg\\w+|skills)|action plan|is your plan',
  `is one (?:\\w+ ){0,2}(?:${REGIMEN}|way|change)`,
  `${WOULD} ~ (?:gain|benefit) from|(?:what|which) (?:\\w+ )?boundar(?:y|ies) (?!did |was |were )\\w+`,
  `${WOULD} ~ (?:mindful(?:ly)?|(?:to )?(?:make|create) (?:more )?(?:room|space) for (?:rest|joy|peace|calm|growth|yourself))`,
  '(?:first|next|small|one|practical|concrete) (?:step|move) (?:towards?|to|you)|is (?:the|your) next step',
);

/** "What might a tidy desk change" brings in something new. "What would a stranger see" brings a witness. */
const WITNESSES = oneOf(
  'say|tell|ask|add|call|describe|see|hear|heard|notice|find|miss|know|understand|think|make of',
  'friend|stranger|child|listener|visitor|person|photograph|picture',
);
const INTRODUCES_SOMETHING = `${WOULD} (?:(?:(?:your|the) \\w+ )?(?:look|feel|be|change) with )?(?:an?|some|more|less|fewer) (?!~ ${WITNESSES} )\\w+`;

const BETTER = 'better|easier|healthier|happier|calmer|kinder|wiser|smarter';
const PROMISES_A_CURE = oneOf(
  `${WOULD} (?!you |it )\\w+ ~ (?:help|ease|improve|benefit|reduce|relieve|fix|solve|resolve|boost|do for you)`,
  `${WOULD} ~ (?:serve|support|nourish|empower) (?:you|your)`,
  `${WOULD} ~ help (?:you|to)(?! (?:to )?(?:see|notice|hear|name|remember|stay|understand) )`,
  `${WOULD} ~ (?:${BETTER})(?! (?:known|understood) )`,
  `(?:how|ways?) ${WOULD} ~ more \\w+ly`,
  `(?:how different|how much \\w+er) ${WOULD} ~ (?:with|without|after)`,
);
const ASKS_FOR_THE_BEST_WAY = oneOf(
  '(?:best|easiest|quickest|simplest|right|good) (?:way|time|moment|place|day|person) (?:for you )?to (?!(?:describe|say|put|name|be) )\\w+',
  `(?:${BETTER}|healthy|constructive|productive|positive) (?:ways?|habits?|approach|outlet|choice)`,
  'way to (?:deal|cope|handle|manage|fix|overcome|improve|get)',
  `(?:${BETTER}|best|wise|useful|helpful) (?:for you )?to`,
);
const SETS_A_DATE = `${WOULD} you ~ (?:tomorrow|this week(?:end)?|next time|(?:going|moving) forward|(?:each|every) day|more often)`;

const REMEDY = anyOf(
  REFERS_ON,
  PRESCRIBES,
  INTRODUCES_SOMETHING,
  PROMISES_A_CURE,
  ASKS_FOR_THE_BEST_WAY,
  SETS_A_DATE,
);

export function offersARemedy(words: string): boolean {
  return REMEDY.test(words);
}
