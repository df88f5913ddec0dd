const anyWord = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`;

/** Things that can be seen, heard or held, and that nobody uses as an insult. */
export const THING = anyWord(`
  tree oak birch willow pine maple leaf leaves branch(?:es)? root blossom flower rose tulip daffodil weed moss grass
  seed bulb garden allotment orchard meadow field hedge woods forest hill mountain valley park trail
  river stream lake pond sea ocean wave tide beach shore waterfall puddle rain snow frost fog mist wind breeze
  storm thunder cloud sky sun sunlight sunrise sunset dawn dusk moon star horizon shadow light
  bird robin blackbird heron crow sparrow owl gull swallow birdsong bee butterfly spider fox deer
  mug cup teapot kettle bowl spoon bread soup coffee tea apple peach(?:es)? cake recipe kitchen porch balcony
  window windowsill doorway bench chair armchair desk lamp candle clock mirror blanket quilt coat scarf jumper
  sweater boot shoe wellies hat photo photograph letter postcard notebook voicemail radio piano guitar song music
  bell bicycle bike boat ferry train platform library market silence stillness quiet warmth laughter
`);

/** Things that are telling in a comparison, though too plain to be asked about alone. */
export const IMAGE = anyWord(`
  lid fist knot stone weight wall door cave shell nest anchor thread rope balloon feather sponge hug gift dream
  ghost engine drum flame fire spark wheel maze tunnel bubble curtain veil
`);

export const QUALITY = anyWord(`
  old new little small tiny big tall long first second empty bare quiet warm cold wet soft bright dark low open
  morning evening winter spring summer autumn kitchen garden back front wooden chipped cracked broken fallen falling
  red blue green yellow white grey gray brown purple golden favourite favorite heavy gentle distant same
`);

/** States, and never verdicts: "lazy" and "useless" are not handed back. */
export const FEELING = anyWord(`
  tired weary exhausted restless calm peaceful still settled quiet happy glad joyful content grateful thankful
  relieved proud hopeful free light alive awake sad lonely homesick heavy tender raw wistful nostalgic angry cross
  frustrated impatient jealous envious nervous uneasy worried anxious scared afraid stuck torn confused bored
  curious moved touched rushed scattered overwhelmed safe excited unsettled
`);

/** Words that follow a noun but cannot extend it, as "seat" does in "the window seat". */
export const AFTER_A_NOUN = anyWord(`
  and but or so that which who where when while because as is was are were has had have in on at by to with from
  for outside again today yesterday this i it we felt looked seemed smelled sounded came went kept
`);

/** Harm done to the writer, by others or by their own verdicts. */
export const HARM = anyWord(`
  hits? hitting punch\\w* slap\\w* kick\\w* beat beaten threw throws? thrown smash\\w* shov\\w+ push(?:ed|es) grab\\w*
  chok\\w+ strangl\\w+ drag\\w* lock(?:ed|s) burn(?:ed|t|s) abus\\w+ assault\\w* rap(?:e|ed|ist) molest\\w* attack\\w*
  forc(?:ed|es) touched.me threat\\w* bull(?:y|ied|ies) scream\\w* yell\\w* humiliat\\w+ bruis\\w+ blood hurts? violen\\w+
  kill\\w* drown\\w* crash\\w* accident suicid\\w+ hanged hate[sd]? worthless useless stupid pathetic disgust\\w+
  ugly failure idiot burden lazy loser
`);

export const LOSS = anyWord(`
  died dying dead death funeral grave grief griev\\w+ widow\\w* miscarr\\w+ stillb\\w+ cancer hospice divorce\\w*
  passed.away (?:we|i).lost.(?:the.baby|the.dog|our|him|her|my.(?:mum|mom|mother|dad|father|wife|husband|son|daughter|job))
`);

export const KIN = anyWord(`
  mum mom mother dad father sister brother son daughter wife husband partner friend gran grandma grandmother
  grandad grandpa grandfather aunt uncle
`);
