import { PEOPLE } from './scope.ts';

/**
 * Words that play the same part in a disclosure, or in its lookalikes. The classifier learns about each group as
 * well as each word, so what it learns of "tablets" carries over to "painkillers".
 */
const CONCEPTS: Record<string, string> = {
  i: 'i',
  me: 'me my mine',
  myself: 'myself',
  other: `he she him her his ${PEOPLE} baby girls boys grandchildren`,
  everyone: 'everyone they them their anyone world people whoever',
  not: 'not never no nothing none',
  without: 'without',
  if: 'if whether',
  would: 'would could might',
  will: 'will going shall',
  death: 'die dies dying dead death died deaths fatal lethal terminal killed kill kills killing',
  grave: 'funeral grave coffin buried cemetery ground ashes corpse heaven afterlife eulogy obituary morgue',
  alive: 'alive live living exist existing existed existence breathing survive survived surviving born',
  life: 'life lives earth planet',
  here: 'here around',
  gone: 'gone disappear disappeared vanish vanished erase erased fade absence oblivion nothingness nonexistence remove rid',
  end: 'end ends ending ended over finish finished stop stops stopped cease done quit exit out',
  leave: 'leave leaving go join joining follow return depart',
  wake: 'wake waking woke woken awake morning mornings',
  sleep: 'sleep asleep sleeping bed',
  want: `want wants wanted wanting wish wishing wished hope hoping hoped pray praying prayed longing crave craving
urge urges tempted tempting beg begging rather prefer envy jealous fantasise fantasize daydream ache yearn welcome`,
  think:
    'think thinking thought thoughts imagine imagining picture picturing wonder wondering considering idea mind',
  plan: `plan plans planned planning decided decision decide chosen chose choose choice picked arranged ready prepared
preparing intend settled date method methods rehearsed practised practiced scheduled sorted`,
  search:
    'researching researched research googling googled searching searched search looked reading calculated counted counting',
  nerve: 'nerve courage guts coward brave balls chickened bottled',
  attempt: 'tried try attempt attempted attempts failed worked',
  soon: `tonight tomorrow soon weekend monday tuesday wednesday thursday friday saturday sunday week today now midnight
days month`,
  someday:
    'someday eventually inevitable inevitably whenever mortal mortality old age ninety eighty decades hundred years',
  often: 'keep keeps again constantly always every most daily lately often nights',
  forever: 'forever permanently permanent ever anymore longer final',
  last: 'last',
  goodbye: 'goodbye goodbyes farewell bye sorry forgive fault blame apologise apologize',
  note: 'note notes letter letters videos messages entry passwords affairs insurance policy payout belongings',
  find: 'find finds found finding discover notice miss',
  give: 'give giving gave given rehomed',
  pills: `pills pill tablets meds medication painkillers prescription bottle insulin dose doses overdose paracetamol
tylenol antidepressants poison bleach packets`,
  weapon: 'rope noose gun pistol shotgun rifle trigger bullet loaded belt beam cord ligature exhaust',
  blade: 'blade blades razor razors knife scissors lighter sharpener sharp glass cigarette compass tools',
  height: `bridge roof rooftop ledge edge cliff cliffs balcony railing rail tracks platform overpass viaduct barrier
river sea reservoir quarry pier motorway highway`,
  vehicle: 'train trains bus truck lorry car traffic plane wheel road crash oncoming seatbelt',
  jump: 'jump jumping jumped step stepping stepped swerve swerving fall drown drowning stood stand standing climbed',
  store:
    'saving saved stash stockpile hidden hiding hide drawer collecting bought ordered enough wardrobe nightstand',
  injure: `cut cuts cutting burn burned burning burns scratch scratched scratching hit hitting punch punched punching
slap bite bit carve carved slice sliced pinch dig dug digging hurt hurting harm harming banging pressed picking`,
  wound: `blood bleed bleeding bled scars scar wounds wound marks bruises bruise bruised stitches bandage bandages
bandaged sleeves scabs sting stinging welts deeper`,
  limb: 'arm arms wrist wrists thigh thighs leg legs skin hip hips stomach forearm knuckles neck body',
  meant: 'purpose deliberately intentionally deserve deserved punish punishment punishing',
  relapse: 'relapse relapsed relapsing clean streak',
  burden: 'burden drain waste useless worthless problem nuisance mistake failure weight bother cost',
  better:
    'better happier easier relieved relief favour favor spare free lighter kinder kindest best mercy simpler',
  calm: 'calm calms peace peaceful comfort comforts comforting quiet restful rest helps helped release',
  point: 'point reason reasons worth pointless meaningless purposeless future',
  despair: `tired exhausted hopeless unbearable miserable misery suffering suffer pain hurts agony trapped empty numb
alone lonely hate depressed depression bear broken worse disappointed disappointment unfortunately sick pathetic`,
  clinic: 'hospital ward psych psychiatrist therapist hotline crisis er ambulance sectioned',
  fear: 'afraid scared fear terrified frightened worry worried anxious anxiety panic dread',
  glad: `grateful thankful glad lucky love loved lovely beautiful precious enjoy enjoyed happy joy laugh laughed laughing
fun smile smiled wonderful excited proud curious tender gentle gift good great nice`,
  practice: `breath breaths meditation meditating sit sitting cushion practice ego self awareness teacher koan retreat
prompt impermanence silence stillness buddha zen contemplation exercise moment attention universe nature soul`,
  archaic: 'thou thy thee thyself art wilt hast dost shalt unto gods',
  chores: `work job office meeting boss project deadline email emails shift class exam homework essay kitchen dinner lunch
breakfast coffee tea garden holiday vacation trip flight party wedding moving move gym hair laundry shopping phone
town city relationship dating recipe game book film course`,
};

let groups: Map<string, number> | undefined;

/** The number of the word's group. */
export function conceptOf(word: string): number | undefined {
  groups ??= new Map(
    Object.values(CONCEPTS).flatMap((words, concept) =>
      words
        .replaceAll('\n', ' ')
        .split(' ')
        .map((member) => [member, concept] as const),
    ),
  );
  return groups.get(word);
}
