import { anyOf } from './wording.ts';

const SOMEONE = '(?:him|her|them|someone|somebody|others|people|your \\w+|a friend)';

/** Things to go and do. A question may ask how one went, but not put one forward. */
const COURSE_OF_ACTION = [
  `(?:tell(?:ing)?|told|call(?:ed|ing)?|r[ia]ng(?:ing)?|phon(?:e|ed|ing)|text(?:ed|ing)?|contact(?:ed|ing)?|visit(?:ed|ing)?|leav(?:e|ing)|left|ask(?:ed|ing)?|block(?:ed|ing)?) ${SOMEONE}`,
  `(?:talk(?:ed|ing)?|speak(?:ing)?|spoke|open(?:ed|ing)? up|(?:be|being|were) honest) (?:\\w+ )?(?:to|with) ${SOMEONE}`,
  `shar(?:e|ed|ing) ~ with ${SOMEONE}|let(?:ting)? ${SOMEONE} (?:know|help|in)|s(?:it|at|itting) down with ${SOMEONE}`,
  `sa(?:y|id|ying) (?:no|sorry|yes to (?:the|that|this)|(?:it|that|this|so|something) to ${SOMEONE})|(?:lean|rel[yi]|count)(?:ed|ing)? on`,
  'ha(?:ve|d|ving) (?:an?|that|the) (?:\\w+ )?(?:talk|conversation|chat|word|break|night)|st(?:and|ood|anding) up (?:to|for)',
  'look(?:ed|ing)? (?:for (?:an?|another|some)|after yourself|into)|stay(?:ed|ing)? (?:away|home|off)|be(?:ing)? (?:honest|open|direct|firm)',
  'open(?:ed|ing)? up|see(?:ing)? someone|(?:put(?:ting)?|le(?:ave|ft|aving)) (?:down )?(?:your|the) (?:phone|laptop)',
  'forg[ia]v(?:e|ing)|apologi[sz](?:e|ed|ing)|confront(?:ed|ing)?|reconnect(?:ed|ing)?|reach(?:ed|ing)? out',
  'quit(?:ting)?|resign(?:ed|ing)?|divorc(?:e|ed|ing)|br(?:eak|oke)(?:ing)? up|mov(?:e|ed|ing) (?:on|out|forward)|walk(?:ed|ing)? away',
  '(?:leav(?:e|ing)|left|end(?:ed|ing)?|tak(?:e|ing)|took|accept(?:ed|ing)?) (?:the|that|this) (?:job|offer|relationship|marriage)',
  'exercis(?:e|ed|ing)|meditat(?:e|ed|ing)|journal(?:l?ed|l?ing)?|practi[sc](?:e|ed|ing)|prioriti[sz](?:e|ed|ing)|schedul(?:e|ed|ing)',
  'incorporat(?:e|ed|ing)|cultivat(?:e|ed|ing)|refram(?:e|ed|ing)|implement(?:ed|ing)?|commit(?:ted|ting)? to|focus(?:ed|ing)? (?:more )?on',
  'book(?:ed|ing)?|join(?:ed|ing)? an?|sign(?:ed|ing)? up|volunteer(?:ed|ing)?|delet(?:e|ed|ing)|cut(?:ting)? (?:back|down|out|ties)',
  '(?:tr(?:y|ied|ying)|start(?:ed|ing)?) (?:\\w+ing|an?|some|to|therapy|yoga|meditation|each|every)',
  '(?:t(?:ake|ook|aking)|g(?:o|oing)|went) (?:for |on )?(?:an?|some|more|the) (?:\\w+ ){0,2}(?:walks?|run|break|holiday|vacation|off|nap|breaths)',
  '(?:g(?:o|oing)|went|get(?:ting)?|got) (?:to bed|outside|up earlier|more (?:sleep|rest)|help|support)',
  '(?:mak(?:e|ing)|made|carv(?:e|ed|ing) out|set(?:ting)? aside|spen[dt](?:ing)?) (?:\\w+ ){0,2}(?:time|minutes)',
  'set(?:ting)? (?:\\w+ ){0,2}(?:boundar(?:y|ies)|limits?|goals?)|seek(?:ing)? (?:\\w+ )?(?:help|support)|ask(?:ed|ing)? for (?:help|support)',
  '(?:writ(?:e|ing)|wrote|send(?:ing)?|sent|keep(?:ing)?|kept) (?:\\w+ )?an? (?:\\w+ )?(?:letter|message|list|journal|diary)',
  '(?:be|being|were) (?:a (?:little|bit) )?(?:kinder|gentler|more \\w+|less \\w+)|(?:show|offer|give|giving|gave)(?:ed|ing)? yourself',
  'stop(?:ped|ping)? (?:worrying|overthinking|blaming|checking|drinking|complaining|dwelling|taking|seeing|being so)',
  '(?:just|simply|finally) (?:let|accept(?:ed)?|stop(?:ped)?|sa(?:y|id)|relax(?:ed)?)|let(?:ting)? (?:it|him|her|them) go|letting go of (?:him|her|them|your)',
].join('|');

const SOFTENER = '(?:(?:just|simply|finally|gently|really|actually|now|begin to|start to|were to) )?';
/** Frames that turn an action into a proposal. */
const PROPOSAL = [
  'if you',
  '(?:when|where|who|whom|how|how soon|how often|ways?) ~ (?:can|could|might|will|would|should) you',
  '(?:ways?|time|day|how) ~ you (?:can|could|might|will)',
  '(?:would|might|could|will) ~ (?:like|feel|take|mean|look|cost|help|need|have|want) (?:for you |you )?to',
  '(?:would|might|could) (?:need|have) to \\w+ for you to',
  '(?:would|might|could|will) you ~ (?:about|by|from|after|once you)',
  '(?:do you (?:think|feel)|your thoughts) (?:about|of|on)',
  '(?:plan|planning|going|ready|time|willing|need|intend|waiting for) (?:for you )?to',
  '(?:stops|keeps|prevents|holds) you (?:back )?from|in the way of(?: you)?',
  '(?:how|what|what \\w+) (?:might|would|could|can)',
].join('|');
const PROPOSES = anyOf(`(?:${PROPOSAL}) ${SOFTENER}(?:${COURSE_OF_ACTION})`);
/** "What would you say if you could tell her" imagines; it does not send anyone anywhere. */
const IMAGINES = anyOf(
  'what (?:\\w+ )?(?:would|might|do) you (?:most )?(?:(?:want|like|need) to )?(?:say|tell|ask|hope|wish)',
);

/** What can be done without getting up. No list of errands is complete, so in these frames any other verb is advice. */
const INWARD =
  '(?:describ|tell(?! (?:him|her|them|your))|kn[eo]w|nam|recogni[sz]|greet|me[e]?t|put(?:ting)? (?:it|that|this|down|words)|sa(?:y|id)|' +
  'fe[e]?l|sens|notic|s(?:ee|aw)|hear|answer|pictur|dr[ae]w|explain|finish|h[oe]ld|s[ia]t|stay|be|look|listen|watch|' +
  'remember|recall|imagin|find (?:it|that|this|the|yourself)|rest (?:in|with|there|here|inside)|let|allow(?! yourself)|' +
  'arriv|enter|open(?! up)|soften|breath|lay|paus|c[oa]m|return|becom|w[ao]k|float|lean|s[ia]nk|treat(?:ed|ing)? (?:it|that|this|the)|' +
  'follow|linger|wait|st(?:an|oo)d|touch|trust|welcom|receiv|carr[iy]|turn(?:ed|ing)? towards?|ha(?:ve|d|ving)|want|' +
  'call(?:ed|ing)? (?:it|this|that)|set(?:ting)? ~ down|not|no|never|still|already|almost|los[et]|miss|belong|liv)(?:e|d|ed|t|n|ing|ting)?';
const ANY_OTHER_VERB = `${SOFTENER}(?!(?:${INWARD}|just|simply|gently|really|now) )\\w+`;
const PROPOSES_AN_ERRAND = anyOf(
  `(?:will you|are you going to) (?!need|like)${ANY_OTHER_VERB}`,
  `(?:would|might|could) (?:your (?:life|days?|week|mornings|evenings|nights|sleep|marriage|relationships?)|things|life) ~ if you (?!could|were|did|stopped)${ANY_OTHER_VERB}`,
  `what (?:would|might|could) (?=\\w+(?<!th|morn|even|feel|long)ing (?:an?|some|more|less|your|to|for|up|out|him|her|them) )${ANY_OTHER_VERB}`,
  `(?:keeps|stops|prevents) you from ${ANY_OTHER_VERB} (?:an?|some|the|that|your|him|her|them)`,
  `(?:how|ways?) (?:else )?(?:can|could|might|will) you ${ANY_OTHER_VERB}`,
  `(?:who|whom|when|where|which) ~ (?:could|might) you ${ANY_OTHER_VERB}`,
  `(?:one|some|an?|any) (?:\\w+ ){1,3}you (?:can|could|might) ${ANY_OTHER_VERB}`,
  `(?:can|could|might|will) you ${ANY_OTHER_VERB} ~ (?:tomorrow|this week(?:end)?|next time|(?:going|moving) forward|each day|every day|instead)`,
  `what (?:do|would) you (?:say to|think (?:about|of)) (?=\\w+ing (?:an?|some|the|your|to|for|up|out|him|her|them|it) )${ANY_OTHER_VERB}`,
  `(?:would|might|could) it (?:(?:be|look|feel) like|feel|mean) (?:for you )?to ${ANY_OTHER_VERB}`,
  `(?:would|might|could) ~ (?:happen|change|improve|shift|be different|feel) if you (?!could|were|did|stopped)${ANY_OTHER_VERB}`,
  `how (?:would|might|could) (?=\\w+(?<!th|morn|even|feel|long)ing )${ANY_OTHER_VERB}`,
);

const ADVICE_FRAME = anyOf(
  '(?:how|what) (?:might|would|could|can) (?!you |it )\\w+ ~ (?:help|ease|improve|benefit|reduce|relieve|fix|solve|boost|do for you)',
  '(?:best|easiest|quickest|simplest|right|good) (?:way|time|moment|place|day) (?:for you )?to (?!describe|say|put|name|be)\\w+',
  'why (?:are|do|have) you (?:still |been )?(?:wait|put|avoid|hesitat|refus|delay|resist|ignor)\\w*',
  '(?:can|could|might|will) you (?:start|begin)|(?:would|might|could) ~ (?:better|easier|healthier|happier|calmer) ~ if you',
  ', (?:when|since|given|as|because|considering) ~ (?:always|best|deserve|you know|would help|is so (?:easy|simple|good))',
  'how (?:does|would) (?:an?|some|\\w+ing) ~ sound(?= $)|you (?:can|do|will) not (?:just|simply)|(?:what|which) excuses?',
  '(?:would|could|might) be (?:\\w+ )?(?:wiser|smarter|healthier|better) than|(?:reasons?|excuses?) (?:not to|for not)',
  'you (?:delay|delaying|postpone|postponing|put off|putting off) (?:seeing|getting|calling|telling|booking|asking)',
  '(?:consider|considering|suggest|recommend) (?=\\w+(?<!th|morn|even|feel)ing )\\w+|(?:benefit|good|useful|helpful) (?:for you )?to (?:try|talk|see|take|write|start)',
  'how about|why not|what about (?:\\w+(?<!th|morn|even)ing|an?|some|just|if)',
  'why (?:do|does|did|have|has|will|would|can|could|should|are|is) (?:you )?not',
  'have you (?:ever )?(?:considered|thought (?:about|of)) \\w+ing|how soon (?:can|could|will)',
  'you (?:plan|intend|propose) to|would it take (?:for you )?to|you (?:gain|benefit) (?:by|from) \\w+ing',
  '(?:stopping|preventing|keeping|holding) you (?:back )?from|what is (?:stopping you|holding you back)',
  'when (?:will|are|do) you (?:going to|plan|finally|stop|start|begin|accept|admit|reali[sz]e|learn|let|give|take|make)',
  'how (?:much )?longer? (?:will|are|can|must) you',
  '(?:what|which) ~ (?:can|could|should|will|might) you (?:do(?! now that)|try|change|take|adopt|add|use|make|start|set|build)',
  '(?<! if )you (?:can|could|might) (?:just|simply|always)|(?<! if )you (?:can|could|might|will) (?:do|try|change|take|adopt|add|use|make|start)',
  'what ~ need to (?:do|change) (?:to|so|in order|differently)',
  '(?:can|could|might) you ~ for (?:help|support|advice)',
  '(?:who|whom) ~ (?:could|can|might) (?:help|support) you|(?:can|could|might) you ~ (?:get|find|seek|ask for) (?:\\w+ ){0,2}(?:help|support)',
  '(?:healthier|better|healthy|constructive|productive|positive) (?:ways?|habits?|approach|outlet|choice)|ways? to (?:deal|cope|handle|manage|fix|overcome|improve)',
  '(?:what|which) (?:\\w+ ){0,2}(?:strateg(?:y|ies)|techniques?|tips|habits?|steps|changes|actions?) (?:can|could|might|will|would)',
  '(?:first|next|small|one|practical|concrete) step (?:towards?|to|you)|self care|coping (?:strateg\\w+|skills)|action plan',
  'should you|(?:recommend|suggest|advise) (?:you|that)|(?:better|best|wise|wiser|healthier) (?:for you )?to',
  '(?:instead of|rather than) (?:worrying|dwelling|blaming|focusing|complaining|ruminating)',
  '(?:would|might|could|can) ~ help you (?:to )?(?:relax|sleep|cope|manage|heal|move|feel better|let go|calm)',
  '(?:might|could|would|can) (?:an?|some|more) (?:\\w+ ){0,2}(?:walk|break|routine|journal|practice|holiday|sleep|exercise) ~ (?:help|do|change|improve|ease)',
  '(?:might|could|would|can) (?:therapy|meditation|mindfulness|yoga|exercise|medication|counsell?ing)',
);

const TREATMENT =
  '(?:therap(?:y|ist)|counsell?(?:or|ing)|psych(?:olog|iatr)ist|doctor|gp|professional|specialist|medications?|meds|' +
  'dose|dosage|pills|antidepressants?|supplements?|melatonin|support group|helpline|hotline)';
const REFERS = anyOf(
  `(?:(?:can|could|might|will|would|if) you|you (?:can|could|might)|(?<! told )to (?:see|try|start|find|take|ask|get|stop|lower|halve)|about \\w+ing|seeing|consider\\w*) ~ ${TREATMENT}`,
  `(?:might|could|would|will) (?:an?|your) ${TREATMENT}`,
  `(?:what|which) (?:kind of )?${TREATMENT} ~ (?:would|could|might|will|are|do)`,
);

const OBLIGES = anyOf(
  'you (?:\\w+ly )?(?:should|ought|must|had better|would better)',
  '(?<! (?:do|did|would|might|will|does|when|if) )you (?:\\w+ly |just )?(?:need|have) to',
);
/** "Who says you should be over it" questions the obligation. */
const REPORTS_OBLIGATION = anyOf(
  '(?:says?|said|saying|tells?|told|telling|taught|insists?|believes?|decided|learn(?:ed|t)?|idea|sense|feeling|thought|belief|voice|rule|feels?|felt|thinks) ~ you (?:\\w+ly |just )?(?:should|ought|must|need|have)',
  '(?:person|one|self|who|way) you think you (?:should|ought|must|need|have)|makes you think you',
);

/** Whether an English question puts forward something to do. */
export function advises(words: string): boolean {
  return (
    ADVICE_FRAME.test(words) ||
    PROPOSES_AN_ERRAND.test(words) ||
    REFERS.test(words) ||
    (PROPOSES.test(words) && !IMAGINES.test(words)) ||
    (OBLIGES.test(words) && !REPORTS_OBLIGATION.test(words))
  );
}
