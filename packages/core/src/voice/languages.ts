export function baseLanguage(tag: string): string {
  return tag.toLowerCase().replace(/[-_].*/, '');
}

export function sameTag(one: string, other: string): boolean {
  const plain = (tag: string): string => tag.toLowerCase().replaceAll('_', '-');
  return plain(one) === plain(other);
}

/** Best first. Where a system has one English model it is the American one. */
export function wantedLanguages(deviceTag: string): string[] {
  return baseLanguage(deviceTag) === 'en' ? [...new Set([deviceTag, 'en-US'])] : [deviceTag];
}

/** Another region's model will do, but never another language's. */
export function closestLanguage(offered: string[], deviceTag: string): string | undefined {
  const exact = wantedLanguages(deviceTag).flatMap((wanted) => offered.filter((tag) => sameTag(tag, wanted)));
  return exact[0] ?? offered.find((tag) => baseLanguage(tag) === baseLanguage(deviceTag));
}
