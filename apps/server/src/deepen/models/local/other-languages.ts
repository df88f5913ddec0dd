import { wordsOf } from './vocabulary.ts';

/** A question with a gap for a phrase of the writer's. */
export type Frame = readonly [before: string, after: string];

interface Language {
  /** Its script, or else its small words. */
  marks: RegExp | string;
  frames: readonly string[];
}

const ENGLISH_WORDS = new Set(
  "i i'm my me the a an and but it is was to of in on that not no so do don't for with at you he she we just as".split(
    ' ',
  ),
);

/**
 * The default model understands the larger European languages but cannot write them well, so there it only
 * chooses which of the writer's phrases to ask about. Scripts are tried in order: Japanese holds Chinese characters.
 */
const LANGUAGES: readonly Language[] = [
  {
    marks:
      'yo mi mis me el la los las un una y pero que de del en es no con por para muy más ya hoy estoy soy tengo siento cuando todo nada sé se lo su al',
    frames: [
      '¿Qué se mueve en ti al decir «_»?',
      '¿Qué más hay detrás de tus palabras «_»?',
      '¿Dónde lo notas en el cuerpo cuando dices «_»?',
    ],
  },
  {
    marks:
      "je j'ai mon ma mes me moi le la les un une et mais que qui de du des dans est c'est ne pas suis pour avec ça ce il elle tout rien très plus au sais",
    frames: [
      'Que se passe-t-il en vous quand vous dites « _ » ?',
      "Qu'y a-t-il encore derrière vos mots « _ » ?",
      'Quelle image vous vient avec les mots « _ » ?',
    ],
  },
  {
    marks:
      'ich mein meine meinen mir mich der die das den dem ein eine und aber dass ist war nicht nichts habe hat bin mit auf für von zu es sehr heute weil wie keine',
    frames: [
      'Was regt sich in dir bei den Worten „_“?',
      'Was liegt für dich noch hinter den Worten „_“?',
      'Wo im Körper spürst du deine Worte „_“?',
    ],
  },
  {
    marks:
      'eu meu minha me o a os as um uma e mas que de do da em no na é não com por para muito mais já hoje estou sou tenho sinto quando tudo nada sei só ao aos',
    frames: [
      'O que se move em você ao dizer “_”?',
      'O que mais existe por trás das palavras “_”?',
      'Onde no corpo você sente as palavras “_”?',
    ],
  },
  {
    marks:
      'io mio mia mi il lo la gli le un una e ma che di del della nel nella è non con per molto più oggi sono ho ha sento quando tutto niente so',
    frames: [
      'Che cosa si muove in te quando dici «_»?',
      "Che cos'altro c'è dietro le tue parole «_»?",
      'Dove senti nel corpo le parole «_»?',
    ],
  },
  {
    marks:
      'ik mijn mij me de het een en maar dat van in is was niet niets heb had ben met op voor heel vandaag voel weet',
    frames: [
      'Wat gebeurt er in je bij de woorden “_”?',
      'Wat ligt er nog achter je woorden “_”?',
      'Waar in je lichaam voel je de woorden “_”?',
    ],
  },
  {
    marks: /[\u3040-\u30ff]/,
    frames: ['「_」という言葉の奥には、何がありますか？', '「_」と言うとき、どんな感じがしますか？'],
  },
  { marks: /[\u4e00-\u9fff]/, frames: ['说到“_”时，你心里有什么感受？', '“_”这句话的背后还有什么？'] },
  {
    marks: /[\uac00-\ud7af]/,
    frames: ['“_”, 이 말을 할 때 어떤 느낌이 드나요?', '“_”, 이 말 뒤에는 무엇이 있나요?'],
  },
  { marks: /[іїєґ]/, frames: ['Що відгукується у вас на слова «_»?', 'Що ще стоїть за словами «_»?'] },
  {
    marks: /[\u0400-\u04ff]/,
    frames: ['Что отзывается в вас на слова «_»?', 'Что ещё стоит за словами «_»?'],
  },
];

/** The frames of the text's language, or undefined for English and for any language that has none. */
export function framesFor(text: string): Frame[] | undefined {
  const words = wordsOf(text.toLowerCase());
  const share = (has: (word: string) => boolean): number => words.filter(has).length;
  // One small word proves nothing: "die", "war" and "pour" are English too.
  let best: Language | undefined;
  let bestScore = Math.max(
    share((word) => ENGLISH_WORDS.has(word)),
    words.some((word) => /[^ -~]/.test(word)) ? 0 : 1,
  );
  for (const language of LANGUAGES) {
    const { marks } = language;
    if (
      marks instanceof RegExp &&
      marks.test(text) &&
      share((word) => /^[ -~]+$/.test(word)) <= words.length / 2
    ) {
      best = language;
      break;
    }
    const score = typeof marks === 'string' ? share((word) => ` ${marks} `.includes(` ${word} `)) : 0;
    if (score > bestScore) [best, bestScore] = [language, score];
  }
  return best?.frames.map((frame) => frame.split('_') as [string, string]);
}

const PHRASE_WORDS = 14;
const UNSPACED_PHRASE_LENGTH = 24;

/** The last two clauses that are short enough to quote, or failing that the ends of longer ones. */
export function phrasesOf(text: string): string[] {
  const clauses = text
    .split(/[^\p{L}\p{M}\d '’-]+| (?:y|pero|et|mais|und|aber|e|mas|ma|maar) /u)
    .map((clause) => clause.trim().replace(/^(?:y|pero|et|mais|und|aber|e|mas|ma|maar) /, ''))
    .filter((clause) => /\p{L}/u.test(clause));
  const phrases = clauses.map((clause) =>
    clause.includes(' ')
      ? clause.split(/ +/).slice(-PHRASE_WORDS).join(' ')
      : [...clause].slice(-UNSPACED_PHRASE_LENGTH).join(''),
  );
  const whole = phrases.filter(
    (phrase, index) => phrase === clauses[index] && !/^\S+ \S+$|^\p{sc=Latin}+$/u.test(phrase),
  );
  return (whole.length > 0 ? whole : phrases).slice(-2);
}
