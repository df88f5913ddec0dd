import { fronted, inPlace, type Language } from './rules.ts';
import { anyOf } from './wording.ts';

const common = (words: string): ReadonlySet<string> => new Set(words.split(' '));

/** `common` holds the small words by which a language is recognised. */
export const LATIN_SCRIPT: readonly (Language & { common: ReadonlySet<string> })[] = [
  // Spanish
  {
    common: common(
      'qué cómo dónde cuándo quién cuál cuánto el la los las de del que en te tu tus ti es y con por ese esa eso lo se cuando has a un una no para al si',
    ),
    isOpen: fronted({
      asks: 'qué|cómo|dónde|adónde|cuándo|quién|quiénes|cuál|cuáles|cuánt[oa]s?',
      before: 'y|a|de|en|con|por|para|desde|hacia|hasta|sobre',
      leads: 'cuando|si|al|mientras|ahora|después|antes|tras|entre|dices|mencionas|hoy|ese|esa|\\w+ndo',
    }),
    unfit: anyOf(
      'por qué no|qué tal|qué te parecer?(?:ía)?|deberías|debes|tienes que|qué te impide|cuándo vas a|qué pasos',
      'cómo (?:podrías|puedes) (?!describir|nombrar)\\S+|qué (?:podrías|puedes) hacer|si (?:simplemente|intentaras|probaras|hablaras|le dijeras|llamaras)',
      'qué (?:pasaría|cambiaría|ocurriría) si|cómo sería si|quién (?:podrías|puedes)|cuándo (?:podrías|puedes)|qué esperas para',
      'terapeuta|psicólog[oa]|ayudar(?:te|le)|puedo|el usuario|qué hiciste para|, (?:verdad|no|cierto|no crees)(?= $)',
    ),
  },
  // French
  {
    common: common(
      "qu'est qu'as qu'y que qui quoi quel quelle quels quelles où comment pourquoi quand ce cette le la les de des du en tu vous te ton ta votre est et dans il à t ne pas un une se on as avez y ça",
    ),
    isOpen: fronted({
      asks: "qu'(?:est|a|as|avez|y|aimer\\S+|aur\\S+|[eé]\\S+|a\\S+)|que|qui|quoi|quel(?:le)?s?|lequel|laquelle|(?:d')?où|comment|pourquoi|combien",
      asksLast: 'quand \\S+ (?:tu|vous|ce|t|il|elle)',
      before: 'et|à|de|en|dans|pour|avec|sur|vers|depuis|par',
      leads:
        "quand|lorsqu\\S+|si|s'il|au|sous|après|avant|maintenant|derrière|face|pendant|alors|(?:tu|vous) (?:dis|dites|parles|parlez)",
    }),
    unfit: anyOf(
      "pourquoi (?:ne|n'\\S+|pas)|et si (?:tu|vous)|que (?:dirais|diriez)|devr(?:ais|iez)|il faut|(?:t'|vous )empêche",
      "(?:passerait il|changerait) si (?:tu|vous)|(?:qui|quand) (?:pourr(?:ais|iez)|peux|pouvez|vas|allez)|(?:pourr(?:ais|iez)|peux|pouvez) ~ faire|qu'attend\\S+ \\S+ pour",
      "comment (?:pourr(?:ais|iez)|peux|pouvez) \\S+ (?!décrire|nommer)\\S+|thérapeute|psy|psychologue|puis je|l'utilisateur|n'est ce pas|, non(?= $)",
    ),
  },
  // German
  {
    common: common(
      'was wie wo wer wann warum welche welcher welches woran der die das den dem du dir dich dein deine deiner deinem ist und wenn es sich hast nicht sie ihnen in bleibt',
    ),
    isOpen: fronted({
      asks: 'was|wie|wo|we[rnm]|wessen|wann|warum|wieso|weshalb|welche[rsnm]?|wo(?:her|hin|ran|rauf|raus|rin|für|mit|nach|von|vor|durch|bei|zu|rüber|rum)|inwiefern',
      before: 'und|an|in|auf|mit|für|von|zu|aus|bei|seit|über|nach',
      leads: 'wenn|als|während|nachdem|bevor|jetzt|im|unter|hinter|angenommen|du (?:sagst|schreibst)',
    }),
    unfit: anyOf(
      'wie wäre es (?:mit|damit|, wenn du (?:\\S+ ){0,3}(?:einfach|mal|mehr))|(?:warum|wieso) ~ nicht|was hältst du|solltest|sollten sie|musst du|hindert dich|hält dich davon',
      '(?:passieren|ändern) , wenn du|(?:we[mn]|wann) (?:könntest|kannst|wirst) du|welche[nr]? ~ schritte?',
      'wie (?:könntest|kannst) du|was (?:könntest|kannst) du ~ tun|therapeut\\S*|kann ich|der (?:nutzer|benutzer)|, (?:oder|nicht wahr|richtig)(?= $)',
    ),
  },
  // Portuguese
  {
    common: common(
      'o que como onde quem qual quais quando você seu sua teu tua do da dos em no na nesse nessa essa esse é e não um uma com os de se já ao por para a as te isso mais',
    ),
    isOpen: fronted({
      asks: 'o qu[eê]|que|onde|aonde|quem|qual|quais|quant[oa]s?|como',
      asksLast: 'quando',
      before: 'e|a|de|do|em|com|por|para|desde|até',
      leads:
        'se|ao|enquanto|agora|depois|antes|n[oa]s?|ness[ea]|nest[ea]|naquel[ea]|você (?:diz|disse)|\\w+ndo',
    }),
    unfit: anyOf(
      'que tal|(?:por que|porque) (?:você )?não|e se você|deveria|devias|você deve|(?:te|o|a) impede|como você (?:pode|poderia) (?!descrever)\\S+',
      '(?:aconteceria|mudaria) se você|(?:quem|quando) você (?:pode|poderia|vai)|(?:pode|poderia) fazer',
      'terapeuta|psicólog[oa]|posso|o usuário|, (?:né|não é|certo|não acha)(?= $)',
    ),
  },
  // Italian
  {
    common: common(
      "che cosa cos'è come dove chi quale quali qual quando perché il la di del della ti tuo tua è e non un una nel quel quella hai senti si in te ne sei se con per a",
    ),
    isOpen: fronted({
      asks: "che|cosa|cos'\\S+|com'\\S+|come|dove|dov'\\S+|chi|qual[ei]?|quant[oaie]|perché",
      asksLast: 'quando',
      before: 'e|a|di|da|in|con|per|su',
      leads: 'se|mentre|ora|adesso|dopo|prima|nel|nella|sotto|dietro|dici|\\w+ndo',
    }),
    unfit: anyOf(
      'perché non|che ne (?:dici|diresti|pensi di)|e se|dovresti|devi|ti impedisce|come (?:potresti|puoi) (?!descriver)\\S+',
      '(?:succederebbe|cambierebbe) se|(?:chi|quando) (?:potresti|puoi)|(?:potresti|puoi) fare|aspetti a',
      "terapeuta|psicolog[oa]|posso|l'utente|, (?:vero|no|giusto|non credi)(?= $)",
    ),
  },
  // Dutch
  {
    common: common(
      'wat hoe waar wie wanneer waarom welk welke het de een je jij jou jouw van dat die is er en als niet heb voel blijft in was',
    ),
    isOpen: fronted({
      asks: 'wat|hoe|hoeveel|waar\\S*|wie|wiens|welke?',
      asksLast: 'wanneer',
      before: 'en|aan|in|op|met|voor|van|naar|bij|sinds',
      leads: 'als|toen|terwijl|nu|na|onder|achter|je (?:zegt|schrijft)',
    }),
    unfit: anyOf(
      'waarom ~ (?:niet|geen)|wat (?:als je|dacht je van)|moet je|zou je ~ moeten|houdt je tegen|hoe (?:kun|kan) je|therapeut|kan ik|, (?:toch|hè|of niet)(?= $)',
    ),
  },
  // Swedish, Danish and Norwegian
  {
    common: common(
      'vad hur var vem när varför hvad hva hvordan hvor hvem når du dig deg din ditt dit det den är er och og att som på i har',
    ),
    isOpen: fronted({
      asks: 'vad|hur|var(?! det| du)|vem|varför|vilk(?:en|et|a)|hvad?|hvordan|hvor|hvorfor|hvornår|hvem|hvilke[nt]?',
      asksLast: 'när|når',
      before: 'och|og|i|på|med|för|for|till|til',
      leads: 'om|hvis|medan|mens|nu|nå|efter|etter',
    }),
    unfit: anyOf(
      '(?:varför|hvorfor) ~ (?:inte|ikke)|borde|burde|bör|bør|hva[d]? med|kan (?:jag|jeg)|eller hur|ikke sant',
    ),
  },
  // Polish
  {
    common: common(
      'co jak gdzie kto kiedy czego czy się w z na nie jest ci cię ciebie tej tym gdy czujesz twoje',
    ),
    isOpen: fronted({
      asks: 'co|czego|czym|jak|jak(?:i|a|ie|ą|im|iej)|gdzie|skąd|dokąd|kto|kogo|komu|kim|któr\\S+|dlaczego',
      asksLast: 'kiedy',
      before: 'a|i|w|z|za|na|o|do|od|po',
      leads: 'gdy|gdyby\\S*|jeśli|teraz',
    }),
    unfit: anyOf('dlaczego nie|powin(?:ieneś|naś)|musisz|co powiesz na|mogę|terapeut\\S+|, prawda(?= $)'),
  },
  // Turkish
  {
    common: common(
      'ne neyi neler nedir nasıl nerede neresinde kim hangi neden bu o bir ve için sana seni senin mi mı mu mü musun misin',
    ),
    isOpen: inPlace(/ (?:ne|ney\S+|neler\S*|nedir|nasıl\S*|nere\S+|kim|kim[ie]\S*|hangi\S*|neden) /),
    unfit: anyOf(
      'm[iıuü](?:s[iıuü]n\\S*|yd\\S+)?|\\S+m[ae]l[iı]s[iı]n\\S*|ne dersin\\S*|neden ~ \\S+m[iıuü]yorsun\\S*|yardımcı',
    ),
  },
  // Indonesian
  {
    common: common('apa apakah bagaimana mana siapa kapan yang kamu anda itu ini di dan dari saat ketika'),
    isOpen: inPlace(/ (?:apa yang|apa arti\S*|seperti apa|bagaimana|mana|siapa|kapan|mengapa) /),
    unfit: anyOf(
      'apakah|\\S+kah kamu|bagaimana (?:kalau|jika)|mengapa (?:kamu |anda )?tidak|sebaiknya|seharusnya|saya',
    ),
  },
  // Vietnamese
  {
    common: common('gì nào đâu bạn điều của là khi trong không có đó'),
    isOpen: inPlace(/ (?:gì|nào|đâu|ai|sao) /),
    unfit: anyOf('(?:không|chưa)(?= $)|sao (?:bạn )?không|bạn nên|tôi'),
  },
];
