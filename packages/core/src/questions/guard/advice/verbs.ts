import { oneOf } from '../wording.ts';

/** A pattern for any regular form of the verbs, then `rest`. Irregular forms are listed: 'tell told call'. */
export function verbs(list: string, rest = ''): string {
  const stems = list.split(' ').map((verb) => verb.replace(/e$/, '').replace(/([^aeiou])y$/, '$1[yi]'));
  return `${oneOf(...stems)}(?:e|[ebgmnprt]?(?:ed|ing))?${rest && ` (?:${rest})`}`;
}

export const SOMEONE = oneOf('him|her|them|someone|somebody|others|people|your \\w+|a friend');
export const AT_HAND = oneOf('it|that|this|these|those|Q');

export const WOULD = oneOf('would|might|could|will|can');
/** An -ing word that names an action, as in "how would moving help", and is not a noun like "morning". */
export const GERUND = '(?=\\w{2,}(?<! (?:(?:some|any|no|every)?th|morn|even|feel|long|mean|spr|dur))ing )';
