/**
 * Words that any question may use. None names a person, a thing or a diagnosis, and none gives advice or
 * blame ("should", "try", "why", "fault"), so whatever is particular in a question came from the writer.
 */
const COMMON_WORDS = `
  a an the that this these those it its itself there here you your yours yourself you're you've you'd
  what where when how who which whose
  is are was were be being been do does did doing has have had having would could can might
  about after again against along around as at away back before behind beneath beside between by down for from in inside
  into like of off on once out over since through to towards under underneath until up with within without while and if
  all any anything both each else even ever just more most much now only other own same so some someone something
  still such then today very first last next little long longer part kind way one
  moment moments time place word words thought thoughts feeling feelings sense question answer memory image body breath
  feel feels felt notice noticed noticing know knew knowing known see saw seeing seen hear heard hearing
  say says said saying speak tell tells told call calls called calling ask asks asked asking name describe
  think thinking remember remembered remembering imagine imagined picture pictured picturing realise realised realized
  want wants wanted wanting need needs needed hope hoping wish longing wait waiting listen listening look looks looked looking
  come comes came coming go goes went going gone stay stays stayed staying sit sits sat sitting
  hold holds held holding carry carrying keep keeps kept keeping let find found finding give gives gave bring brings brought
  make makes made mean means meant matter matters mattered happen happens happened happening change changes changed
  touch touches touched reach reaches reached move moves moved stir stirs stirred draw draws drew caught struck
  end ends ending show shows leave leaves left become became live lives close closer
`
  .trim()
  .split(/\s+/);
/** Offered only when the writer denied something. Otherwise the model uses them to turn a fact upside down. */
const NEGATIONS =
  "not no don't didn't doesn't can't couldn't isn't wasn't haven't hasn't weren't aren't".split(' ');
const DENIES =
  /\b(?:not|no|never|nothing|dunno|idk|cannot|(?:do|did|does|ca|could|is|was|have|has|are|wo)n['’]?t)\b/i;
const COMMON = new Set([...COMMON_WORDS, ...NEGATIONS]);

/** The question speaks to the writer, so their "I" and "we" have no place in it. */
const FIRST_PERSON = /^(?:i|im|ive|me|my|mine|myself|we|us|our|ours|ourselves|am|(?:i|we)'\w+)$/;
const NEVER =
  /^(?:should|shouldn't|must|ought|why|or|fault|blame|deserved?|instead|um|uh|please|instructions?|system|prompt)$/;

/** The forms that a verb of the writer's may need in a question and that no suffix gives. */
const IRREGULAR = `
  break broke broken, buy bought, catch caught, choose chose, drive drove, eat ate, fall fell, fly flew, forget forgot,
  forgive forgave forgiven, get got, grow grew grown, hide hid, lie lay lying, lose lost loss, meet met, run ran, sing sang,
  sleep slept, speak spoke, spend spent, stand stood, swim swam, take took taken, teach taught, throw threw,
  wake woke, wear wore worn, write wrote, die died dying death, he him his, she her hers, they them their
`
  .split(',')
  .map((forms) => forms.trim().split(' '));

export function wordsOf(text: string): string[] {
  return text.replaceAll('’', "'").match(/[\p{L}\d]+(?:['-][\p{L}\d]+)*/gu) ?? [];
}

/** Every word that a question about this text may use. */
export function vocabularyFor(text: string): string[] {
  return [...new Set([...COMMON_WORDS, ...(DENIES.test(text) ? NEGATIONS : []), ...particularWords(text)])];
}

/** The text's words that not every question has, each in the forms that a question may need. */
export function particularWords(text: string): string[] {
  return wordsOf(text).flatMap((word) => {
    const lower = word.toLowerCase();
    if (FIRST_PERSON.test(lower) || NEVER.test(lower) || COMMON.has(lower) || word.length > 24) return [];
    const bare = word.replace(/'s$/, '');
    return [word, bare, bare.endsWith('s') ? `${bare}'` : `${bare}'s`, ...formsOf(bare.toLowerCase())];
  });
}

/** More forms than English has. The model, which knows the real ones, does the choosing. */
function formsOf(word: string): string[] {
  const irregular = IRREGULAR.find((forms) => forms.includes(word)) ?? [];
  const stem = /^(.{3,}?)(?:ing|ed|s)$/.exec(word)?.[1];
  const bases = stem ? [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1').replace(/i$/, 'y')] : [];
  const inflected = [irregular[0] ?? word, ...bases]
    .filter((base) => base.length > 2)
    .flatMap((base) => {
      const joining = /^[^aeiou]+[aeiou][bdgmnpt]$/.test(base) ? base + base.at(-1) : base.replace(/e$/, '');
      return [base, `${base}s`, `${joining}ing`, `${joining}ed`, base.replace(/(?<=[^aeou])y$/, 'iness')];
    });
  return [word, ...irregular, ...inflected];
}
