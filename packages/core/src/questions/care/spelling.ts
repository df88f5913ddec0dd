/** `plain words: spelling spelling`, with apostrophes already gone. Read by `plainWords`. */
const SPELLINGS = `
i am: im iam
i have: ive
i will: ill
i would: id
i am going to: ima imma
i do not know: idk dunno
i do not want: idw
i do not care: idc idgaf
do not: dont dnt doesnt dosent doesent dosnt
did not: didnt
can not: cant cannot cnt
could not: couldnt
will not: wont
would not: wouldnt
should not: shouldnt
is not: isnt arent aint
was not: wasnt werent
have not: havent hasnt
had not: hadnt
would have: wouldve woulda
should have: shouldve shoulda
could have: couldve coulda
it is: its
it will: itll
it would: itd
that is: thats
there is: theres
what is: whats
he is: hes
she is: shes
they are: theyre
they will: theyll
they would: theyd
we would: wed
who would: whod
there would: thered
you are: youre
want to: wanna wana wanto wnna
going to: gonna gunna gona finna
trying to: tryna
have to: gotta
kind of: kinda sorta
no one: noone nobody
everyone: everybody every1
someone: somebody
anyone: anybody
without: wo
about: abt bout
because: bc cuz coz cos bcs becuase
be: b
of: ov
myself: meself myslef mysef myselfe mysel mysefl myelf mself myseld miself myslf mysellf
kill myself: kms killmyself kmsing
kill: kil kiii klll kll
killing: killin kiling
ending: endin
thinking: thinkin thinkng
living: livin liveing
thoughts: thougts thoughs thots thoghts toughts
die: diee unexist
dying: dieing dyin
dead: ded
anymore: anymor anymoore nomore anylonger
tonight: tonite 2nite
tomorrow: tmrw tommorow tomorow tommorrow
again: agian agin
really: rly realy rlly
commit: comit kermit commmit
cut: cvt
cutting: cuting cuttin cvtting
suicide: sewerslide sewerside sewercide sui
suicidal: sewerslidal sewercidal sewersidal
self harm: selfharm selfinjury selfinjure nssi selfharn
self harming: selfharming shing
self harmed: selfharmed shd
overdose: od overdoze overdoes
overdosed: oded
overdosing: oding
goodbye: goodby
burned: burnt
relapsed: relasped relapced
burden: burdon burdan
exist: exsist exsit excist
existing: exsisting
disappear: dissapear disapear dissappear
`;

/** Words that people disguise with digits or symbols to get past filters. */
const DISGUISED = `kill killing killed myself die dying dead death suicide suicidal self harm harming harmed
selfharm cut cuts cutting overdose hang rope noose kms unalive life end blade blades fucking`.split(/\s/);
const LOOKS_LIKE: Record<string, string> = {
  0: 'o',
  1: 'il',
  3: 'e',
  4: 'a',
  5: 's',
  '@': 'a',
  $: 's',
  '!': 'il',
};
const MISSPELT_SUICIDE =
  /^s(?:u+i?|iu|oo|ew[ie]?|ui+)[cs]+(?:[iey]{0,2}d|d[ie]|ude)(e|i?[aei]?l+[ey]?|ality)?$/;

let table: Map<string, string[]> | undefined;

function readTable(): Map<string, string[]> {
  const entries = new Map<string, string[]>();
  for (const line of SPELLINGS.trim().split('\n')) {
    const [plain = '', spellings = ''] = line.split(': ');
    for (const spelling of spellings.split(' ')) entries.set(spelling, plain.split(' '));
  }
  return entries;
}

/** The plain form of a contraction, a piece of slang or a misspelling; undefined if the word is plain. */
export function plainWords(word: string): string[] | undefined {
  const listed = (table ??= readTable()).get(word);
  if (listed || word.length < 6 || word.length > 12 || word[0] !== 's') return listed;
  // No list could hold every way that people spell the word that matters most.
  const match = word.includes('d') ? MISSPELT_SUICIDE.exec(word) : null;
  return match ? [match[1]?.includes('l') ? 'suicidal' : 'suicide'] : undefined;
}

/** Reads "k1ll" and "su*cide". A number keeps only its size: "0" below ten, "0000" for a year, else "00". */
export function unmask(word: string): string {
  const number = Number(word);
  if (Number.isInteger(number)) return number >= 1950 && number < 2100 ? '0000' : number < 10 ? '0' : '00';
  const fits = (plain: string): boolean =>
    plain.length === word.length &&
    word[0] !== '*' &&
    word.split('').every((sign, at) => {
      const letter = plain.charAt(at);
      return sign === letter || sign === '*' || LOOKS_LIKE[sign]?.includes(letter);
    });
  return DISGUISED.find(fits) ?? word;
}
