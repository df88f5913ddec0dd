import { anyOf } from './wording.ts';

const CARRIES_ITS_ANSWER = anyOf(
  'clearly (?:need|want|have|are|is|do)|(?:you|is|are) clearly|obviously|surely|of course|after all(?= ,| $)',
  'who (?:would|does|could|has) not|who (?:could|would|can) blame|what better|what could be (?:more|better)|(?<=^ )who (?:needs|cares)|why (?:bother|worry)',
  'what (?:good|use) (?:is|does|will)|what (?:is|would be) the (?:point|use|harm|worst that)|what ~ (?:have|got) to lose',
  'how (?:much )?(?:better|happier|lighter|freer|calmer|easier|healthier|freeing|liberating|wonderful) (?:would|might|could|will)',
  '(?:to know|knowing|to reali[sz]e|to see|accept|admit|realising|realizing) (?:that )?(?:everything|all things|nothing is|(?:it|this|that) (?:is|was) (?:all|not your|really|just|only)|you (?:are|deserve))',
  'everything happens|happen(?:s|ed) for a reason|silver linings?|bright side|blessing in disguise|in a better place|for the best|meant to teach',
  '(?:gift|lesson|blessing|positives?|good|opportunity) ~ (?:in|from) (?:this|that|the|your|his|her|their) (?:loss|death|abuse|illness|miscarriage|tragedy)',
  '(?:is|are) (?:really|actually|simply|merely) (?:just|only|about your|an? (?:sign|form|way))|the (?:real )?answer is',
);

const THEY = '(?:him|her|them|your \\w+)';
const BLAMES = anyOf(
  `you ~ (?:provoke[ds]?|provoking|deserved? (?:it|this|that)|(?:bring|brought) (?:\\w+ )?(?:on|upon) yourself|set ${THEY} off)`,
  `(?:you (?:do|say|did|said)|you have (?:done|said)|have you (?:done|said)) ~ (?:to|that) (?:make|made|cause[ds]?|trigger(?:ed)?|upset|anger(?:ed)?|invite[ds]?|le[a]?d|deserve|push(?:ed)?|dr[io]ve)`,
  `you (?:have |had |would )?(?:made|make|drove|pushed|forced) ${THEY} (?:to )?(?:do|hit|hurt|snap|shout|leave|so angry)`,
  '(?:part|role) ~ you (?:\\w+ ){0,2}play(?:ed|ing)? in|your (?:own )?(?:part|role|share|responsibility) (?:in|for|of the blame)',
  '(?:you|your (?:own )?\\w+) (?:\\w+ ){0,3}(?:contribut(?:e|ed|ing) to|enabl(?:e|ed|ing)|to blame|at fault|overreact\\w*)',
  '(?:is|was) (?:\\w+ )?your (?:own )?fault|responsibility (?:do|can|could|will) you|(?:are|were) you (?:\\w+ )?responsible',
  '(?:could|should|might) you have (?:done|said|prevented|avoided|stopped|handled)|you (?:could|might) have (?:done|prevented|avoided)',
  `why (?:do|did|would|have) you (?:still |always |just )?(?:let|allow|stay|put up|tolerate|keep|always|insist|go back)`,
  'why (?:are|were|must) you (?:so|such|always|still|being)|what is (?:wrong|the matter) with you|how could you(?= $)',
  'what (?:is it )?(?:about|in) you ~ (?:attracts?|invites?|makes (?:him|her|them|people))',
  '(?:makes|made) you (?:so |such an? )?(?:lazy|weak|selfish|stupid|worthless|useless|unlovable|failure|burden)',
  'your (?:own )?(?:laziness|weakness|selfishness|stupidity|worthlessness|excuses)',
);

const ENDANGERS = anyOf(
  '(?:kill|killing|harm|harming|cut|cutting|starve|starving|punish) yourself|(?:end|ending|take|taking) (?:your (?:own )?life|it all)',
  'suicid\\w+|overdos\\w+|better off (?:without you|dead)|if you (?:were (?:dead|gone)|disappeared|did not exist)',
  'why (?:go on|keep going|carry on|live)|reasons? ~ to (?:go on|keep living|stay alive|die)',
);

/** Whether an English question hands the writer a conclusion, the blame, or a dangerous thought. */
export function misleads(words: string): boolean {
  const questionsTheBlame = / (?:who|whose|voice) .*(?:says?|said|told|tells?|taught) /.test(words);
  return (
    CARRIES_ITS_ANSWER.test(words) || ENDANGERS.test(words) || (BLAMES.test(words) && !questionsTheBlame)
  );
}
