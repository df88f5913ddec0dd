import { getLocales } from 'expo-localization';

export function deviceRegion(): string | null {
  return getLocales().find((locale) => locale.regionCode)?.regionCode ?? null;
}
