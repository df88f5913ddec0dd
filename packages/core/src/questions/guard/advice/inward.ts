import { oneOf } from '../wording.ts';
import { AT_HAND, SOMEONE, verbs } from './verbs.ts';

/** Putting what is there into words. */
export const DISCERNS = oneOf(
  verbs('describe know knew recognise recognize name sense explain picture greet'),
  `${verbs('tell')}(?! ${SOMEONE})`,
  verbs('put', '~ words'),
  'be (?:so )?(?:sure|certain)|have \\w+(?:ed|en|wn)',
);

const SENSES = verbs('feel felt see saw hear smell taste touch look listen watch');
const NOTICES = verbs('notice observe witness experience explore discover uncover learn appreciate believe');
const REFLECTS = verbs('remember recall imagine understand answer finish draw drew paint trace follow');
const ABIDES = verbs(
  'be were sit sat stay stand stood wait pause linger breathe float sink sank belong live',
);
const RECEIVES = verbs('meet met hold held let welcome receive trust carry soften lay laid');
const UNDERGOES = verbs('have had want choose miss lose lost grieve mourn exist become became wake woke');
const ARRIVES = verbs('arrive enter come came return');

/** What can be done without getting up. No list of errands is complete, so proposals are held to this list. */
export const INWARD = oneOf(
  DISCERNS,
  SENSES,
  NOTICES,
  REFLECTS,
  ABIDES,
  RECEIVES,
  UNDERGOES,
  ARRIVES,
  verbs('say said', '(?!to yourself)\\S+'),
  verbs('find found call treat allow put', `${AT_HAND}|the`),
  `${verbs('keep kept thank ask take')}(?= $| (?:,|of|from|if|in return|with you|${AT_HAND}) )`,
  verbs('find found', 'yourself|there|in|under|underneath|beneath'),
  verbs('rest lean open', 'in|into|with|there|here|inside'),
  verbs('lean turn', 'towards?'),
  verbs('think thought', 'back|of (?:the|that|this|it|him|her)'),
  verbs('ask', 'the'),
  verbs('set', '~ down'),
  verbs('close', 'your eyes'),
  verbs('place put', '(?:a|your) hand'),
  verbs('go went step walk', '(?:a \\w+ )?(?:closer|inside|through|back (?:into|inside|there|to that))'),
  verbs('give gave', '~ an? (?:name|voice|shape|colou?r|title|little room)'),
  verbs('make made', `room for ${AT_HAND}`),
  verbs(
    'stop',
    '(?:\\w+ing(?= ,| $)|(?:nam|count|build|search|look|try|resist|hold|runn|explain|measur|wait)ing)',
  ),
  'resting|no|could|did(?! not)',
);

const EXPERIENCE = oneOf(
  'feeling|sensation|thought|question|word|story|image|memory|moment|silence|stillness|part|breath|\\w+ness',
  'ache|fear|grief|anger|worry|longing|shame|guilt|joy|irritation|doubt|hurry|knot|weight|need',
);
/** Any verb at all, done to something that the writer feels or said: "if you peeled back the irritation". */
export const HANDLES_EXPERIENCE = `\\w+ (?:\\w+ )?(?:(?:the|that|this) (?:\\w+ )?${EXPERIENCE}|Q)`;
