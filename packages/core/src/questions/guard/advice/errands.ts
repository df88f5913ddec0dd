import { oneOf } from '../wording.ts';
import { AT_HAND, SOMEONE, verbs } from './verbs.ts';

const APPROACHES_SOMEONE = oneOf(
  verbs('tell told call ring rang phone text contact visit ask block', `${SOMEONE}|tonight|tomorrow`),
  verbs('talk speak spoke', `(?:\\w+ )?(?:to|with) ${SOMEONE}`),
  verbs('share sit sat', `~ with ${SOMEONE}`),
  verbs('let', `${SOMEONE} (?:know|help|in)`),
  verbs('say said', `no|sorry|yes to (?:the|that|this)|(?:it|that|this|so|something) to ${SOMEONE}`),
  verbs('have had', '(?:an?|that|the) (?:\\w+ )?(?:talk|conversation|chat|word)'),
  verbs('write wrote send sent', '(?:\\w+ )?an? (?:\\w+ )?(?:letter|message)'),
  verbs('stand stood open speak spoke', 'up'),
  verbs('hear heard', `${AT_HAND} from you`),
  verbs('ask', 'for an?'),
  verbs('forgive forgave apologise apologize confront reconnect reach confide'),
);
const SEEKS_HELP = oneOf(
  verbs('seek ask get got find', '(?:\\w+ ){0,2}(?:help|support|advice)'),
  verbs('lean rely count', 'on'),
  verbs('see', 'someone'),
);
const CHANGES_COURSE = oneOf(
  verbs('quit resign divorce book volunteer delete'),
  verbs('leave left', SOMEONE),
  verbs('leave left end take took accept', '(?:the|that|this) (?:job|offer|relationship|marriage)'),
  verbs('break broke sign', 'up'),
  verbs('move', 'on|out|forward'),
  verbs('walk stay', 'away|home|off'),
  verbs('cut', 'back|down|out|ties'),
  verbs('look', 'for (?:an?|another|some)|into'),
  verbs('join', 'an?'),
  verbs('try start', '\\w+ing|an?|some|(?<!trying )to|yoga|meditation|each|every'),
);
const TAKES_UP_A_HABIT = oneOf(
  verbs('exercise meditate journal journall practise practice prioritise prioritize schedule'),
  verbs('take took go went have had', '(?:\\w+ ){0,4}(?:walks?|run|break|holiday|vacation|off|nap|breaths)'),
  verbs('go went get got', 'to bed|outside|up earlier|more (?:sleep|rest)'),
  verbs('make made carve set spend spent', '(?:\\w+ ){0,3}(?:time|minutes)'),
  verbs('set hold draw', '(?:\\w+ ){0,2}(?:boundar(?:y|ies)|limits?|goals?)'),
  verbs('write wrote keep kept', 'an? (?:\\w+ )?(?:list|journal|diary)'),
  verbs('put leave left', '(?:down )?(?:your|the) (?:phone|laptop)'),
);
const IMPROVES_ONESELF = oneOf(
  verbs('incorporate cultivate reframe implement commit focus manage overcome reduce release channel'),
  verbs('be were', '(?:a (?:little|bit) )?(?:kinder|gentler|(?:more|less) \\w+|honest|open|direct|firm)'),
  verbs('show offer give gave allow remind treat choose', 'yourself'),
  verbs('look', 'after yourself'),
  verbs('see saw look', '~ (?:as an? (?:opportunity|chance|gift|lesson)|more \\w+ly)'),
  verbs(
    'stop',
    'worrying|overthinking|blaming|checking|drinking|complaining|dwelling|taking|seeing|being so',
  ),
  verbs('let', '(?:it|him|her|them) go|go of (?:him|her|them|your)'),
  `(?:just|simply|finally) ${verbs('let accept stop say said relax')}`,
);

/** Things to go and do. A question may ask how one went, but not put one forward. */
export const ERRAND = oneOf(
  APPROACHES_SOMEONE,
  SEEKS_HELP,
  CHANGES_COURSE,
  TAKES_UP_A_HABIT,
  IMPROVES_ONESELF,
);
