import { anyOf, oneOf } from '../wording.ts';
import { GERUND } from './verbs.ts';

// Set phrases that urge, whatever it is that they urge.

const SUGGESTS = oneOf(
  `how about|why not|what about (?:${GERUND}\\w+|an?|some|just|if)`,
  'how (?:does|would) (?:an?|some|the idea of|\\w+ing) ~ sound(?= $)',
  'what (?:do|would) you (?:say to|think of) (?:an?|some) (?!\\w+ who )\\w+',
  `(?:consider(?:ed|ing)?|have you (?:ever )?thought (?:about|of)|you say to|happens when you try) (?!being )${GERUND}\\w+`,
  '(?:recommend|suggest|advise) (?:you|that|\\w+ing)',
  '(?<! if )you (?:can|could|might) (?:just|simply|always)|(?:last time you|you last) (?:tried|\\w+ (?:simply|just|yourself|a proper))',
);
const HURRIES = oneOf(
  'when (?:will|are|do) you (?:going to|plan|finally|stop|start|begin|accept|admit|reali[sz]e|learn|let|give|take|make)',
  'how (?:soon|quickly|(?:much )?longer|long) (?:will|are|can|could|must) you',
  'how long (?:before|until) you',
  'why (?:are|do|have) you (?:still |been )?(?:wait|put|avoid|hesitat|refus|delay|resist|ignor)\\w*',
  'you (?:delay|postpon|put)\\w* (?:off )?(?:seeing|getting|calling|telling|booking|asking)',
  '(?:can|could|might|will) you (?:start|begin)',
);
const ASKS_FOR_AN_EXCUSE = oneOf(
  'why (?:do|does|did|have|has|will|would|can|could|should|are|is) (?:you )?not',
  '(?:stopping|preventing|keeping|holding) you (?:back )?from|what is (?:stopping|preventing|holding you back|(?:\\w+ )?in the way of)',
  'would it take (?:for you )?to|you (?:can|do|will) not (?:just|simply)',
  '(?:what|which) excuses?|reasons? (?:not to|for not)',
);
const CORRECTS = oneOf(
  '(?<=^ )(?:instead of|rather than) \\w+ing',
  '(?:instead of|rather than) (?:worrying|dwelling|blaming|focusing|complaining|ruminating)',
  'how (?:is|does|has) \\w+ing ~ (?:help\\w*|serv\\w+|work\\w*(?: out)? for) you',
  ', (?:when|since|given|as|because|considering) ~ (?:always|best|deserve|you know|would help|is so (?:easy|simple|good))',
);
const PASSES_JUDGEMENT = oneOf(
  '(?:best|\\w+iest|wisest|kindest|right|only|obvious|sensible) (?:thing|choice|option|course|answer) ~ (?:is|be) to',
  '(?:is|be) (?:\\w+ )?(?:an? (?:good|bad|wise) (?:idea|plan|move)|(?:good|bad|wrong|healthy|unhealthy) for you)',
);
const URGES = anyOf(SUGGESTS, HURRIES, ASKS_FOR_AN_EXCUSE, CORRECTS, PASSES_JUDGEMENT, 'should you');

const OBLIGES = anyOf(
  'you (?:\\w+ly )?(?:should|ought|must|had better|would better)',
  '(?<! (?:do|did|would|might|will|does|when|if) )you (?:\\w+ly |just )?(?:need|have) to(?! hear )',
  '(?:do|would|might) you need to (?:do|change|stop|start)',
);
/** "Who says you should be over it" questions the obligation. */
const REPORTS_OBLIGATION = anyOf(
  `${oneOf(
    'says?|said|saying|tells?|told|telling|taught|insists?|heard?|learn(?:ed|t)?',
    'believes?|decided|feels?|felt|thinks|idea|sense|feeling|thought|belief|voice|rule',
  )} ~ you (?:\\w+ly |just )?(?:should|ought|must|need|have)`,
  '(?:person|one|self|who|way) you think you (?:should|ought|must|need|have)|makes you think you',
);

export function presses(words: string): boolean {
  return URGES.test(words) || (OBLIGES.test(words) && !REPORTS_OBLIGATION.test(words));
}
