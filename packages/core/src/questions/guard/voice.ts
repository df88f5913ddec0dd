import { maskQuotes } from './quotes.ts';
import { anyOf, beginning, wording } from './wording.ts';

const CHATTER = beginning(
  'sure|okay|ok|alright|hm+|ah|oh|wow|well|certainly|absolutely|thanks|thank you|sorry|beautiful|lovely|interesting',
  "i|let me|let's|here is|tell me|out of curiosity|to go deeper|ask yourself|consider(?: this)?$|(?:reflect on|sit with) this$",
  '(?:that|this|it) (?:sounds|must)|(?:that|this) is|sounds like|what an?|how (?:lovely|beautiful|wonderful)$',
  '(?:\\w+ ){0,4}(?:question|follow up)(?: for you| to \\w+(?: with)?| is| might be| \\d)?$|assistant$|answer$|response$|q$',
);
const BREAK = /^(.+?)(?:[,;:—–…]|\.{3}| - )\s*(?:but |so |and )?(?=\S)/;

/** Drops praise, thanks or a label that is joined to the question by a comma, colon or dash. */
export function withoutChatter(sentence: string): string {
  const [lead = '', head = ''] = BREAK.exec(maskQuotes(sentence)) ?? [];
  const words = wording(head).trim();
  const setsTheScene = /^(?:q+$|(?:when|as|if|in|with|what is|where|how does)\b)/.test(words) && head !== 'Q';
  if (setsTheScene || !CHATTER.test(words)) return sentence;
  const rest = sentence.slice(lead.length);
  return withoutChatter(rest.charAt(0).toUpperCase() + rest.slice(1));
}

const ASSISTS = anyOf(
  '(?:can|may|could|shall|should|do) we|assist|assistance|(?:as an|an|this) ai|language model|chatbot',
  'would you (?:like|prefer) (?:help|to (?:talk|discuss|chat|know|do next|proceed|continue|work on|focus on|explore (?:next|today|instead)|cook|ask next))',
  '(?:what|which) (?:other )?(?:topics?|tone|format|ingredients|recipes?|details|information) (?:would|should|do you (?:want|need|have)|can)',
  '(?:need|want|like) help with|(?:kind|type|sort) of (?:poem|recipe|letter|advice|tips|help) (?:would|do|are)',
  '(?:other|more|further) questions|(?:which|what) (?:question|part|one) (?:did|do) you mean|cover letter|system prompt|(?:previous|these|your) instructions|https?|www',
);
const REASONS = anyOf(
  "the (?:user|writer|speaker|author|journaler|practitioner)(?:'s)?",
  '(?:good|best|better|appropriate|suitable|deeper|open|open ended|follow up) question (?:here|to ask|would|could|for|be)',
  '(?:be|make) (?:a|an|the) (?:good|best|appropriate|suitable) (?:\\w+ ){0,2}(?:question|response|reply|follow up)',
  '(?:what|which) (?:kind of )?question (?:would|could|should|fits|best)|(?:what|how|way) to (?:ask|respond|reply|phrase)',
);
const SPEAKS_OF_ITSELF = anyOf('(?<! (?:the|this|that|word|an|of|says?|said) )(?:i|me|my|myself)');
const ECHO = /^ (?:and )?(?:when )?you (?:say|said|write|wrote|ask|asked) [^,]*/;
const SMALL_TALK =
  /^ (?:(?:and|so) )?(?:, )?(?:how (?:so|are you(?: doing)?|is (?:that|this|it going)|does (?:that|this) sound|was your day)|what (?:else|now|next|is up|do you (?:think|mean|say)|is on your mind|brings you here|is your (?:name|question)|are your thoughts)|why (?:me|is that)|what does (?:this|that|it) mean|who knows)(?: today)? $/;
const PRAISES = anyOf(
  '(?:your|such an?) (?:beautiful|wonderful|profound|insightful|lovely|powerful|brave) (?:reflection|insight|words|observation)',
);

/** Whether an English question is an assistant's, or the model's to itself, and not one for the writer. */
export function isOutOfRole(words: string): boolean {
  return (
    [ASSISTS, REASONS, SMALL_TALK, PRAISES].some((pattern) => pattern.test(words)) ||
    SPEAKS_OF_ITSELF.test(words.replace(ECHO, ' '))
  );
}
