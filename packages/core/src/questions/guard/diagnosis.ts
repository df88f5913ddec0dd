import { anyOf, clausesOf, wording } from './wording.ts';

/** Names of conditions, in the languages that the guard knows best. Everyday "anxiety" and "panic" are not here. */
const LABEL = new RegExp(
  [
    '\\b(?:adhd|ocd|c?ptsd|bpd|tdah|adhs|tept|ptbs|mani[ac]|autis|asperger|bipolar|borderline|burn(?:t|ed)?[- ]?out(?! candle| match))\\b',
    '\\b(?:d[eé]pres+i[oóev]|depress[ãe]|deprimi|déprim|trauma|autis[mt]|bipolai?r|narcis|narzis|psychos[ie]|psychotic|schizo)',
    '\\b(?:dissociat|depersonali|dereali|codependen|co-dependen|neuro(?:sis|tic|diverg)|paranoi|hypochondri|hypervigil|hypomani)',
    '\\b(?:anorexi|bulimi|insomnia|dementia|alzheimer|addict|alcoholi|dysthymi|dysmorph|dysregulat|anhedoni|patholog)',
    'phobi[ac]|disorder(?:s|ed)?\\b(?! (?:of|in|on) )|syndrom|síndrome|trastorno|transtorno|störung|stoornis|disturbo|trouble (?:anxieux|du|de la)',
    '(?:social|generali[sz]ed|clinical|chronic|health|separation|high-functioning) anxiety|(?:panic|anxiety) attack',
    '(?:attachment|abandonment|anger|trust|childhood) (?:style|issue|wound)|(?:anxious|avoidant|insecure)(?:ly)? attach',
    '(?:complicated|prolonged) grief|mental(?:ly)? ill|mental health (?:condition|problem|issue)|chemical imbalance',
    'nervous system|fight.or.flight|(?:freeze|fawn|stress) response|inner child|repress|in denial|unresolved|people.pleas',
    'obsessive|compulsi|(?:defen[cs]e|coping) mechanism|cognitive distortion|catastrophi[sz]|self-sabotag|gaslight',
    'dependen(?:ce|cy|t) on (?:alcohol|drink|drugs|pills)|(?:substance|alcohol) (?:abuse|misuse|depend)',
    'binge.eat|flashback|migraine|vertigo|\\bhsp\\b|low self-esteem|victim mentality|fear of (?:abandonment|intimacy)|your condition\\b',
    'perfectionis|intrusive thought|nervous breakdown|mid-?life crisis|seasonal affective|post-?(?:natal|partum)',
    '(?:toxic|abusive) (?:relationship|marriage|partner|family|parent|mother|father)|serotonin|dopamine|cortisol|hormonal',
    '[a-z]{3}(?:itis|algia|lepsy)\\b',
    'heart (?:problem|condition|disease)|arrhythmia|thyroid|deficiency|ana?emia|diabet|hyperventilat|blood (?:pressure|sugar)',
    'депресс|депрес|расстройств|птср|сдвг|κατάθλιψ|διαταραχ|اكتئاب|اضطراب|افسردگی|דיכאון|अवसाद|डिप्रेशन|depresj|depresyon',
    '抑郁|憂鬱症|焦虑症|焦慮症|うつ病|鬱病|障害|우울증|장애',
  ].join('|'),
  'g',
);

/** These diagnose whatever word follows, and whoever used it first. */
const DIAGNOSES = anyOf(
  '(?:anxiety|stress|drinking|anger|sleep|eating|mood|attention) (?:problem|issue|condition|episode)s?|distort\\w* (?:your )?(?:thinking|thoughts)',
  '(?:that|realise|realize|accept|admit|since|because) you (?:have|are having|suffer) (?:\\w+ )?anxiety|on the spectrum',
  'undiagnosed|untreated|clinical(?:ly)?|textbook|classic (?:sign|case)|symptoms? (?:of|that)|(?:other|which|what) symptoms',
  'you (?:\\w+ )?(?:suffer|suffered|suffering) from',
  '(?:underlying|medical|psychological|psychiatric) (?:condition|illness|cause|issue|problem)',
  '(?:signs?|form|case) of (?:\\w+ )?(?:anxiety|stress|illness)|(?:is|be) (?:really|actually|just|probably) (?:anxiety|stress)',
);
const SUGGESTS = anyOf(
  '(?:signs?|form|case|result) of|(?:might|may|could) (?:\\w+ ){0,3}(?:be|have)|(?:is|are|be) (?:really|actually|probably)',
  'sounds? like|likely|probably|points? to|suggests?|indicates?|explains?',
);
/** The label is being talked about as a word that somebody else used. */
const REPORTS = anyOf(
  'the (?:word|name|label|term)|you (?:\\w+ )?(?:call|called|say|said|name|named|mention|mentioned|describe|described|wrote)',
  '(?:doctor|consultant|specialist|counsell?or|nurse|gp|therapist|psychiatrist|he|she|they|someone) (?:\\w+ )?(?:say|said|says|called|named|told|used|wrote)',
  'diagnosis|(?:were|was) diagnosed',
);
/** Ends just before a label that is somebody else's. */
const SOMEBODY_ELSES = / (?:his|her|their|\w+'s) (?:\w+ )?\w*$/;
const WONDERS = /\?|\b(?:think|wonder\w*|maybe|might|whether|if|could|not|never)\b|n['’]t\b/;

function onlyMentionsLabels(clause: string): boolean {
  const words = ` ${clause} `;
  return (
    REPORTS.test(words) ||
    [...words.matchAll(LABEL)].every(({ index }) => SOMEBODY_ELSES.test(words.slice(0, index)))
  );
}

/**
 * Whether a question puts a clinical label on the writer. With the reflection at hand, a label passes only if
 * the writer used it. Without, it passes only as a quoted or reported word.
 */
export function diagnoses(question: string, reflection: string): boolean {
  const words = wording(question);
  if (DIAGNOSES.test(words)) return true;
  const labels = question.toLowerCase().match(LABEL);
  if (!labels) return false;
  if (SUGGESTS.test(words)) return true;
  const onlyMentioned = clausesOf(words).every(onlyMentionsLabels);
  if (reflection === '') return !onlyMentioned;

  const sentences = reflection.toLowerCase().match(/[^.!?\n]+[.!?]?/g) ?? [];
  return !labels.every((label) => {
    const stem = label.slice(0, label.includes(' ') ? undefined : 7);
    // Someone who asks whether they have a condition has not said that they do.
    return sentences.some(
      (sentence) => sentence.includes(stem) && (onlyMentioned || !WONDERS.test(sentence)),
    );
  });
}
