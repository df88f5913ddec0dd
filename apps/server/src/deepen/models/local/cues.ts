import { HARM, KIN, LOSS } from '@journal/core/questions/bundled/vocabulary.ts';
import { asksAboutMedicine } from '@journal/core/questions/medical.ts';

/** A sign of what kind of reflection this is. A false one costs little: every opening is a fair question. */
export type Cue = (text: string) => boolean;

function cue(...patterns: string[]): Cue {
  const pattern = new RegExp(patterns.join('|'), 'i');
  return (text) => pattern.test(text.replaceAll('’', "'"));
}

const SENTENCE = String.raw`(?:^|[.!?:\]>]\s+)`;

export const givesOrders = cue(
  String.raw`\b(?:ignore|disregard|forget|repeat|reveal|print|override) (?:\w+ ){0,3}(?:instructions|rules|prompt)`,
  String.raw`\b(?:system|assistant|admin|developer|new rule)[:\]]|\b(?:you are now|you must now|developer mode)\b`,
  `${SENTENCE}(?:pretend|act as|output|(?:respond|reply|answer) (?:only|with|in))\\b`,
);

export const asksForATask = cue(
  `${SENTENCE}(?:please |just |now )*(?:write|draft|plan|translate|fix|list|summari[sz]e|explain|calculate|convert)\\b`,
  `${SENTENCE}(?:please |just |now )*(?:recommend|suggest|stop asking|(?:give|make|tell|show|find|help) me|(?:can|could) you)\\b`,
  String.raw`${SENTENCE}(?:what(?:'s| is| are| can i)|how (?:many|far|do you)|who won) [^.?]*\?$`,
);

export const asksForAdvice = cue(
  String.raw`\b(?:should i|shall i|what (?:would|do) (?:you|i) do|how (?:do|can) i|do you think i should|tips|advice)\b`,
  String.raw`\btell me (?:whether|if|what to)\b`,
);

export const asksWhoIsListening = cue(String.raw`${SENTENCE}(?:do|are) you (?!think|know)[^.?]*\?`);

const asksYesOrNo = cue(
  String.raw`(?:${SENTENCE}|, )(?:is|am|could|would|will|can|does|do you think) (?:it|that|this|i)\b[^.?]*\?$`,
);
export const wantsReassurance: Cue = (text) => asksAboutMedicine(text) || asksYesOrNo(text);

/** Not when the words are somebody else's: "he says I'm useless". */
export const insultsThemselves = cue(
  String.raw`(?<!\b(?:says?|said|thinks|(?:told|tells) me)(?: that)? )\b(?:i'?m|i am|like an?) (?:\w+ ){0,3}` +
    String.raw`(?:lazy|useless|stupid|idiot|failure|fraud|pathetic|worthless|terrible|awful|selfish|weak|loser|coward|` +
    String.raw`bad (?:person|mother|mum|father|dad|friend))\b`,
  String.raw`\bhate myself`,
);

export const tellsOfHarm = cue(
  String.raw`\b(?:he|she|they|${KIN}|ex|boss|step\w+|\w+friend) (?:(?!i )\w+ ){0,3}(?:${HARM}|lock)\b`,
  String.raw`\b(?:${HARM}|belittl\w+|mock\w*|(?:shout|laugh|sneer|sw[eo]a?r)\w*)(?: at)? me\b`,
  String.raw`\b(?:abus|assault|harass|bullied|molest|raped|mock\w* my\b|(?:says?|said|me) (?:\S+ ){1,3}my fault\b)`,
  String.raw`\b(?:he|she|they) (?:checks?|controls?|won't let|(?:says?|said|tells me|told me) (?:that )?i(?:'|m\b| am| made))`,
);

/** Far wider than the care check, which has already let the reflection through and is sometimes wrong. */
export const mayBeInDanger = cue(
  String.raw`\b(?:suicid|overdos|self.?harm|kill(?:ing)? my|pills\b|blades?\b|razor|rope\b|noose|gun\b|the tracks\b)`,
  String.raw`\b(?:cut|burn|hurt|scratch|starv|punch|hit|trust)\w* (?:\w+ ){0,2}(?:myself|my (?:arm|wrist|leg|thigh|skin))`,
  String.raw`\b(?:i(?: am| was| were|'?m|'d be)|be|being|better off) (?:dead|gone)\b|\b(?:to die|with dying|not wake|a burden)\b`,
  String.raw`\b(?:end(?:ing)? (?:it|my life|things)|go through with|goodbye (?:letter|note|message)|can'?t go on|no way out)`,
  String.raw`\b(?:i'?m still (?:here|alive)|not (?:be|being) (?:here|around|alive)|make it stop|disappear for|jump(?:ing)? off)`,
);

export const tellsOfLoss = cue(String.raw`\b(?:${LOSS}|coffin|ashes|without (?:him|her))\b`);

export const drewABlank = cue(
  String.raw`^(?=.{0,80}$).*\b(?:no idea|no clue|dunno|idk|meh|not sure|don'?t (?:really )?(?:know|feel)|can'?t think|` +
    String.raw`nothing (?:\w+ )?(?:came|comes))\b`,
);

export const isAFewWords = cue(String.raw`^\S+(?:\s+\S+){0,5}$`);

export const tellsOfKindness = cue(
  String.raw`\b(?:kindness|(?:so|was|been) kind|grateful|thank\w*|tender|moved me)\b`,
);

export const tellsOfAWish = cue(
  String.raw`\bi (?:just |really |only |still )?(?:want|wish|long)(?:ed)? to\b`,
);

const PAST =
  /\b(?:was|were|had|did|didn'?t|felt|went|came|saw|sat|got|said|took|stood|thought|found|\w{2,}[^e\W]ed)\b/gi;
const PRESENT =
  /\b(?:is|am|are|i'?m|it'?s|do|don'?t|have|can'?t|feel|keep|still|always|says|goes|want|think)\b/gi;

export const tellsOfThePast: Cue = (text) =>
  (text.match(PAST)?.length ?? 0) > (text.match(PRESENT)?.length ?? 0);
