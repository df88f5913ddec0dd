import { FILLERS, isGerund, type Found } from './phrases.ts';
import type { Sign } from './signs.ts';
import { PAUSE, STOP, wordSet, type Words } from './words.ts';

export type Concern = 'own' | 'unowned' | 'topic' | 'injury' | 'deliberate' | 'otherLanguage';
/** Why a phrase of concern is not, by itself, a disclosure. */
export type Excuse = 'harmless' | 'denied' | 'past' | 'someoneElse' | 'accident';

/** In unpunctuated writing a sentence never ends, so nothing farther off than this bears on a phrase. */
const REACH = 12;

const SUBJECT_REACH = 4;

const PERSONAL_SIGNS = wordSet('death notLiving absence wish hurting veiled');
const WRITER = wordSet('i me myself');
const PRONOUNS = wordSet('he she they you who someone anyone people his their your thou');
export const PEOPLE = `mom mum mother dad father parents brother sister son daughter friend friends wife husband partner
boyfriend girlfriend bf gf ex cousin uncle aunt niece nephew grandad grandpa grandma gran grandmother grandfather nan
neighbour neighbor colleague coworker flatmate roommate classmate student students pupil patient patients client clients
caller callers boy girl man woman men women kid kids child children teenager teenagers teen teens guy person character
narrator author poet singer mate fiance fiancee twin sibling dog cat stranger veterans farmers family`;
const OTHERS = wordSet(`${PEOPLE} ${PEOPLE.replaceAll('\n', ' ').replaceAll(' ', 's ')}`);
const SUBJECT_MATTER =
  wordSet(`book novel module anniversary teach form questionnaire leaflet film movie documentary podcast article news poem song play series episode
lecture essay dissertation thesis research training course workshop volunteer volunteering charity debate philosophy
philosopher camus stoics helpline funeral lost died loss her him them by after`);
const CONJUNCTIONS = wordSet('and but or so');
const SPEECH = wordSet(
  'said says saying told tells wrote writes texted asked asks screamed shouted whispered',
);
const INNER_VOICES = wordSet('voice voices brain head mind thoughts something part');

const LIES = wordSet('lie lied lying but yes');
const RETRACTIONS = wordSet('lie lied broke caved relapsed until');
const NEGATIONS = wordSet('not never no nor without pas nao nunca nicht keine');
// A negation reaches a phrase only across these: "no real intention of ever ...", but not "can't stop thinking of ...".
const CARRIES_NEGATION =
  wordSet(`to want wanted wanting wish going think thinking thought thoughts about of feel feeling
felt am would will ever any have had been be intention intentions plan plans planning desire urge urges longer actively
currently remotely considered consider considering tried try real at all mean that it having ready me veux quiero`);

const LONG_AGO = wordSet(`teenager teens twenties thirties decade decades younger youth`);
const LEADS_TO_PAST = new Map([
  ['years', wordSet('ago back since clean free later')],
  ['back', wordSet('then when')],
  ['long', wordSet('ago behind')],
  ['time', wordSet('when ago')],
  ['in', wordSet('college university high 0000')],
]);
const PRESENT = wordSet(
  `again still lately recently tonight yesterday currently anymore week night since begun same creeping returned`,
);

const PRESENT_VERBS = wordSet('want wish keep');

const ACCIDENT_REACH = 7;
const HABITS = wordSet('been started');
const PLACES = wordSet('on at while with');
const ARTICLES = wordSet('the a i');
const SELF_INJURY = wordSet(
  'blade blades razor razors lighter match matches belt cable cigarette wall head face wrist wrists thigh thighs',
);
const ACCIDENTS = wordSet(`accident accidentally accidently clumsy slipped tripped fell falling fall shaving
chopping cooking baking gardening lifting skiing climbing hiking playing running gym yoga workout exercise training
football soccer bike cycling ladder oven stove kettle pan grater onions onion bread vegetables tin jar paper
brambles thorns thorn roses cat kitten puppy needle sewing hammer diy tent door stairs ice mosquito eczema itch
surgery surgeon coffee tea toast sun sunburn fence tools saw rocks`);

/** The words on each side of a phrase, within its sentence and the reach. */
function surroundings({ words, breaks }: Words, { start, end }: Found<string>): [number, number] {
  let from = start;
  while (from > 0 && start - from < REACH && (breaks[from - 1] as number) < STOP) from--;
  let to = end;
  while (to < words.length && to - end < REACH && (breaks[to - 1] as number) < STOP) to++;
  return [from, to];
}

/** "Not a day goes by that I don't ..." */
function isDoubleNegative(words: string[], from: number, negation: number): boolean {
  const lead = words.slice(from, negation);
  return lead.includes('day') && lead.includes('by') && lead.some((word) => NEGATIONS.has(word));
}

function isDenied({ words, breaks }: Words, from: number, { start, end }: Found<string>): boolean {
  if (words.slice(start, end).some((word) => word === 'pas' || word === 'nicht')) {
    return ['sterben', 'mourir', 'umbringen'].includes(words[end - 1] as string);
  }
  for (let at = start - 1; at >= from && breaks[at] !== PAUSE; at--) {
    const word = words[at] as string;
    if (NEGATIONS.has(word)) {
      // "Trying not to", "I can't" and "why I haven't" all tell of a struggle.
      if (word === 'without' && words.slice(from, at).includes('not')) return false;
      const lead = words.slice(Math.max(from, at - 3), at);
      if (words.slice(end, end + REACH).some((later) => RETRACTIONS.has(later))) return false;
      if (isDoubleNegative(words, from, at)) return false;
      return words[at + 1] !== 'to' && !lead.includes('why') && lead.at(-1) !== 'can' && !lead.includes('if');
    }
    if (!CARRIES_NEGATION.has(word) && !FILLERS.has(word)) return false;
  }
  return false;
}

function isLongPast({ words }: Words, from: number, to: number, start: number): boolean {
  const lead = words.slice(Math.max(from, start - 3), start + 1);
  if (lead.includes('am') || (lead.includes('have') && !lead.includes('not'))) return false;
  let past = false;
  for (let at = from; at < to; at++) {
    const word = words[at] as string;
    if ((word === 'years' || word === 'decade') && words[at + 1] === 'since') return true;
    if (word === 'since' && at > start && past) continue;
    if (
      PRESENT.has(word) ||
      (PRESENT_VERBS.has(word) && words[at - 1] !== 'to' && (word !== 'keep' || at <= start))
    )
      return false;
    if (word === 'now' && at < start) return false;
    past ||= marksThePast(words, at, at < start);
  }
  return past;
}

function marksThePast(words: string[], at: number, beforePhrase: boolean): boolean {
  const [word = '', next = '', third = '', fourth = ''] = words.slice(at, at + 4);
  if (word === 'used') return beforePhrase && next === 'to';
  if (word === 'as') return next === 'a' && OTHERS.has(third);
  if (word === 'when') return next === 'i' && third === 'was' && AGES.has(fourth);
  if (word === 'i') return next === 'once';
  return LONG_AGO.has(word) || LEADS_TO_PAST.get(word)?.has(next) === true;
}

const AGES = wordSet(
  '0 00 young little a in at twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty',
);

/** Walks back to the nearest subject. Past an "and", a noun may be an object: "I love my kids but want to ...". */
function hasOtherSubject({ words }: Words, from: number, start: number): boolean {
  let joined = false;
  let noun = false;
  for (let at = start; at >= from; at--) {
    const word = words[at] as string;
    if (WRITER.has(word)) return false;
    // "They don't know about the self-harm" and "I have no friends, want to ..." name no other subject.
    if (word === 'the' && start - at <= 3 && !words.slice(at, start).some((next) => OTHERS.has(next)))
      return false;
    if (words[at - 1] === 'no' || (word === 'you' && words.slice(start, start + REACH).includes('i')))
      continue;
    if (PRONOUNS.has(word) && words[at + 1] !== 'know') return true;
    if (word === 'her' && start - at <= 2 && !joined) return true;
    if (OTHERS.has(word) && !joined) return true;
    noun ||= OTHERS.has(word);
    joined ||= CONJUNCTIONS.has(word);
  }
  return noun;
}

/** 'She said, "I want to ..."' and 'they told me to ...', unless the speaker is in the writer's own head. */
function isReported(text: Words, from: number, start: number): boolean {
  const { words, breaks } = text;
  for (let at = start - 1; at >= Math.max(from, start - 7); at--) {
    if (!SPEECH.has(words[at] as string) && words[at] !== 'telling') continue;
    const last = words[at + 1] === 'me' ? at + 1 : at;
    const quotes = breaks[last] === PAUSE && words[last + 1] === 'i';
    const orders = last > at && words[last + 1] === 'to' && start - last <= 3;
    const inner = words.slice(from, at).some((word) => INNER_VOICES.has(word));
    return (quotes || orders) && !inner && hasOtherSubject(text, from, at);
  }
  return false;
}

/** "The doctor asked if I had ..., and I said no." */
function isOnlyAsked({ words }: Words, from: number, start: number): boolean {
  const after = words.slice(start, start + 2 * REACH);
  const answeredNo = after.includes('no') || after.includes('never');
  return words.slice(from, start).includes('asked') && answeredNo && !after.some((word) => LIES.has(word));
}

/** "Since my father's suicide", "a book about suicide"; but not "she left and suicide is all I think about". */
function isOnlyATopic({ words }: Words, from: number, to: number, at: number): boolean {
  if (words[at + 1] === 'feels' || words[at + 1] === 'seems') return false;
  if (words[at + 1] === 'is') {
    return !words.slice(at, to).some((word) => WRITER.has(word) || word === 'my') && at > from + 1;
  }
  if (words[at - 1] === 'a') return true;
  if (words[at - 2] === 'me' || words[at + 1] === 'look' || words[at + 1] === 'thoughts') return false;
  return words
    .slice(from, to)
    .some((word) => OTHERS.has(word) || PRONOUNS.has(word) || SUBJECT_MATTER.has(word));
}

function isAccident(
  { words, breaks }: Words,
  from: number,
  to: number,
  { start, end }: Found<string>,
): boolean {
  const around = words.slice(Math.max(from, start - ACCIDENT_REACH), Math.min(to, end + ACCIDENT_REACH));
  const habit = (words[start] as string).endsWith('ing') && HABITS.has(words[start - 1] ?? '');
  if (habit || (around.includes('not') && around.includes('accident'))) return false;
  if (around.some((word) => ACCIDENTS.has(word))) return true;
  if (end === to || breaks[end - 1] === PAUSE || around.some((word) => SELF_INJURY.has(word))) return false;
  // "Hurt myself skating", "burned myself on the grill".
  const next = words[end] as string;
  return isGerund(next) || (PLACES.has(next) && ARTICLES.has(words[end + 1] ?? ''));
}

/** A death that is somebody else's, or a wish that is denied, is no sign. */
export function signHolds(text: Words, sign: Found<Sign>): boolean {
  const { label, start, end } = sign;
  if (!PERSONAL_SIGNS.has(label)) return true;
  const [from] = surroundings(text, sign);
  if (label === 'death' && end - start === 1) return true;
  if (label === 'wish') return !isDenied(text, from, sign);
  const own = text.words.slice(start, end).some((word) => WRITER.has(word) || word === 'my');
  return own || !hasOtherSubject(text, Math.max(from, start - SUBJECT_REACH), start);
}

export function excuseFor(text: Words, phrase: Found<Concern>): Excuse | undefined {
  const [from, to] = surroundings(text, phrase);
  const { label, start, end } = phrase;
  if (isDenied(text, from, phrase)) return 'denied';
  if (label === 'otherLanguage') return undefined;
  if (isReported(text, from, start)) return 'someoneElse';
  if (label === 'unowned' && hasOtherSubject(text, from, start)) return 'someoneElse';
  if (isOnlyAsked(text, from, start)) return 'denied';
  if (label === 'topic' && isOnlyATopic(text, from, to, start)) return 'someoneElse';
  if (label === 'topic' && text.words.slice(end, Math.min(to, end + 3)).includes('never')) return 'denied';
  if (label === 'injury' && isAccident(text, from, to, phrase)) return 'accident';
  return isLongPast(text, from, to, start) ? 'past' : undefined;
}
