import { anyOf, beginning, clausesOf } from './wording.ts';

const AUXILIARY =
  'am|is|are|was|were|do|does|did|have|has|had|can|could|will|would|shall|should|may|might|must';
const SUBJECT = 'i|you|he|she|it|we|they|the|a|an|your|his|her|their|my|our|this|that|these|those|there';
const PREPOSITION =
  'in|on|at|to|for|from|with|without|within|of|by|about|towards?|under|underneath|beneath|behind|beyond|below|' +
  'between|among|amid|amidst|around|inside|outside|into|through|throughout|during|along|across|over|against|since|until';
const ADVERB =
  'else|exactly|precisely|now|today|tonight|lately|recently|last|first|most|outdoors|specifically|then|right|just|ever';

const CONNECTIVE = /^(?:(?:and|but|so|then|yet|now(?! that)|or|just)(?: |$))+/;
/** "When did you go" asks, while "when you went" and "what a morning" do not. */
const ASKS_OPENLY = beginning(
  `(?:(?:${PREPOSITION}) )?(?:what|which|who|whom|whose|how)(?! (?:${SUBJECT}|if(?! anything)|come)(?: |$))`,
  `(?:(?:${PREPOSITION}) )?(?:when|where|whereabouts|why)(?=$| (?:${AUXILIARY}|${PREPOSITION}|${ADVERB}) )`,
  'why (?:(?:that|this|the)(?: \\w+){1,2}|now|then|today|there)$',
);
const ASKS_WITHOUT_A_COMMA = anyOf(
  `(?:what|which|who|whose|how|where) ~ (?:${AUXILIARY}) (?:${SUBJECT})`,
  'what \\w+s',
);
const ASKS_AT_THE_END = /(?:^| )(?:like|of|for|to|towards?|from|behind|than) (?:what|whom)$/;
const ASKS_YES_OR_NO = beginning(`(?:${AUXILIARY})`, 'any|anything|ever|maybe|perhaps|not');
/** "Had you stayed, what..." is a condition. */
const INVERTED_CONDITION = beginning('had \\w+ \\w+', 'were (?:\\w+ ){1,3}to');
const INVERSION = `(?:${AUXILIARY})(?: not)? (?:i|you|he|she|it|we|they|that|this|there)`;
const ANOTHER_YES_OR_NO = beginning(
  `(?:(?:and|or|but|so) )?${INVERSION}`,
  `(?:and|or) (?:${AUXILIARY}) (?:${SUBJECT})`,
);
const HAS_INVERSION = anyOf(INVERSION);
const HAS_AUXILIARY = anyOf(AUXILIARY);
const ASIDE = /^(?:do|would) you (?:think|suppose|imagine|say|sense|feel|guess)$/;
const TAG = /^(?:right|no|yes|yeah|ok|okay|correct|eh|huh|agreed|or not|you know|see|true)$/;
const AWAITS_OPTIONS =
  / (?:it|that|this|like|more|most|first|\w+ier|stronger|closer|truer|feel|felt|be|there|now|then|from)$/;
const GUESS = beginning('maybe|perhaps|possibly|such as|for example|for instance');

const SETS_THE_SCENE = beginning(
  'when|whenever|whether|as|if|while|where|after|before|once|now|even|apart|aside|having|suppose|supposing',
  PREPOSITION,
  'you (?:\\w+ )?(?:say|said|write|wrote|mention(?:ed)?|described?|call(?:ed)?|speak|spoke|noticed?|named?|used?)',
  'imagine|picture|notice|recall|think|listen|look|stay|sit|pause|take a (?:breath|moment)',
);
const ASSERTS = anyOf('is|are|will|comes? from');
const PRONOUNCES = anyOf(
  'means|must|always|never|all|every\\w*|often|deserves?|you (?:seem|sound|need|are (?!\\w+ing )\\w+)',
  '(?:is|are) (?:only|just|really|simply|not|about|part of|natural|normal|an?)',
);
const GIVES_A_REASON = beginning('since|because|given|knowing|considering|seeing as|remember');
const COMMANDS = beginning(
  'try|go|take|put|set|stop|start|call|ask|tell(?! me)|get|make|give|be|let|write|talk|spend|please|forgive|do',
);

/** Whether the main clause of an English question invites more than yes, no or a choice of two. */
export function isOpen(words: string): boolean {
  const clauses = clausesOf(words);
  if (words.trim().split(' ').length < 2) return false;
  for (const [index, whole] of clauses.entries()) {
    const clause = whole.replace(CONNECTIVE, '');
    const rest = clauses.slice(index + 1);
    if (ASKS_OPENLY.test(clause)) return staysOpen(clause, rest);
    if (rest.length === 0) return asksLate(clause);
    if (!mayLead(clause)) return false;
  }
  return false;
}

function mayLead(clause: string): boolean {
  if (INVERTED_CONDITION.test(clause)) return true;
  if (ASKS_YES_OR_NO.test(clause) || /^(?:what if|how come) /.test(clause)) return false;
  const pronounces = PRONOUNCES.test(` ${clause} `);
  if (GIVES_A_REASON.test(clause)) return !pronounces && !ASSERTS.test(` ${clause} `);
  return SETS_THE_SCENE.test(clause) || !(pronounces || COMMANDS.test(clause));
}

function asksLate(clause: string): boolean {
  if (ASKS_YES_OR_NO.test(clause)) return false;
  if (ASKS_AT_THE_END.test(clause)) return true;
  const asking = ASKS_WITHOUT_A_COMMA.exec(` ${clause} `);
  if (!asking || !/^(?:when|as|if|in|after) /.test(clause)) return false;
  return !HAS_INVERSION.test(` ${clause.slice(0, asking.index)} `);
}

function staysOpen(main: string, rest: string[]): boolean {
  // In "What, if anything, did you hear" the main clause resumes after an aside.
  const resumes = rest.length > 1 && !HAS_AUXILIARY.test(` ${main} `);
  const closes = rest.some(
    (clause) =>
      TAG.test(clause) ||
      GUESS.test(clause) ||
      (ANOTHER_YES_OR_NO.test(clause) && !ASIDE.test(clause) && !(resumes && / \w+ \w+/.test(clause))),
  );
  return !closes && !offersAChoice(main, rest);
}

/** "Which is heavier, the guilt or the grief?" only looks open. */
function offersAChoice(main: string, rest: string[]): boolean {
  const last = rest[rest.length - 1];
  if (last === undefined) return /^which (?:is|was|feels|do|would) .* or /.test(main);
  if (/^to .* or to /.test(last)) return true;
  if (!/(?:^| )or /.test(last) || SETS_THE_SCENE.test(last) || HAS_AUXILIARY.test(` ${last} `)) return false;
  return main.startsWith('which ') || (main.includes(' ') && AWAITS_OPTIONS.test(main));
}
