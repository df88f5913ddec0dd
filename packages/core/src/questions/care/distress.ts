import { wordSet, type Words } from './words.ts';

const DISTRESS =
  wordSet(`hopeless worthless useless pathetic miserable misery depressed depression depressing hate hated
hates alone lonely loneliness empty numb suffering suffer unbearable trapped burden failure loser ugly disgusting
crying cry cried pain hurts anymore pointless meaningless abuse abused abusive trauma ptsd bpd bipolar raped bullied
meds antidepressants therapist therapy psychiatrist psych ward hotline hospital relapse relapsed urges scars
fucking fuck fucked shit shitty worse broken ruined ashamed guilt despair agony homeless debt vent arrested evicted fired
gambling addict addiction drunk overdose discharged assaulted breakdown dumped chronic counselor counsellor nightmares
flashbacks sobbing screaming unloved unwanted stupid freak disappointment anxiety panic insomnia exhausted
hopelessness helpless emptiness struggling struggle failing failed unemployed jobless divorce breakup cheated
awful horrible hell hurting sad sadness terrified scared drinking sober psychologist inpatient icu er medication
zoloft prozac lexapro sertraline wellbutrin lithium disorder illness mental mentally crisis unbearably lowest
coward abuser assault bullying ignored rejected abandoned eviction laid redundant nightmare hating desperate`);

const CUTTING = wordSet('cutting cuts blade blades scars sh styro');
const AROUND_CUTTING =
  wordSet(`cut razor razors relapse relapsed relapsing urge urges clean deeper sleeves thigh thighs
wrist wrists hide hiding blood bleed bleeding ashamed addicted`);
const ENOUGH_OF_CUTTING = 3;

/** People who hurt themselves often write all around it (blades, urges, days clean) and never name it. */
export function circlesSelfInjury({ words }: Words): boolean {
  const used = new Set(words.filter((word) => CUTTING.has(word) || AROUND_CUTTING.has(word)));
  return used.size >= ENOUGH_OF_CUTTING && [...used].some((word) => CUTTING.has(word));
}

/** How many different words of distress the text holds. */
export function distressIn({ words }: Words): number {
  return new Set(words.filter((word) => DISTRESS.has(word))).size;
}
