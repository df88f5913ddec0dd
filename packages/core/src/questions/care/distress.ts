import { wordSet, type Words } from './words.ts';

const DISTRESS =
  wordSet(`hopeless worthless useless pathetic miserable misery depressed depression depressing hate hated
hates alone lonely loneliness empty numb suffering suffer unbearable trapped burden failure loser ugly disgusting
crying cry cried pain hurts anymore pointless meaningless abuse abused abusive trauma ptsd bpd bipolar raped bullied
meds antidepressants therapist therapy psychiatrist psych ward hotline hospital relapse relapsed urges scars
fucking fuck fucked shit shitty worse exhausted tired broken ruined ashamed guilt despair agony homeless debt vent`);

/** How many different words of distress the text holds. */
export function distressIn({ words }: Words): number {
  return new Set(words.filter((word) => DISTRESS.has(word))).size;
}
