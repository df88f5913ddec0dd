import { LATIN_SCRIPT } from './latin-script.ts';
import { OTHER_SCRIPTS } from './other-scripts.ts';
import type { Language } from './rules.ts';

const ENGLISH = new Set(
  (
    'what where when who whose which why how the you your it that this is are was were do does did have has can could ' +
    'would will of to and with for there he she they not in a i feel come'
  ).split(' '),
);

/**
 * The languages other than English that a wording may be in, by its script or else by its small words.
 * A short question often fits two neighbours equally. English wins a tie, and then the list is empty.
 */
export function otherLanguagesOf(words: string): Language[] {
  const list = words.trim().split(' ');
  const score = (common: ReadonlySet<string>): number => list.filter((word) => common.has(word)).length;
  const english = score(ENGLISH);
  // An English question may hold a name or a word in another script.
  const scripted = english < 2 && OTHER_SCRIPTS.find(({ script }) => script.test(words));
  if (scripted) return [scripted];
  const best = Math.max(...LATIN_SCRIPT.map(({ common }) => score(common)));
  return LATIN_SCRIPT.filter(({ common }) => best > english && score(common) === best);
}

export function isFitIn(languages: Language[], words: string): boolean {
  return languages.some(({ isOpen }) => isOpen(words)) && !languages.some(({ unfit }) => unfit.test(words));
}
