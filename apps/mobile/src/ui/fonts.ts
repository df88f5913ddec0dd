import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { loadAsync } from 'expo-font';

export const SERIF = 'Newsreader';
export const SERIF_ITALIC = 'Newsreader-Italic';

/** Never rejects: a journal in the system's typeface is better than none. */
export function loadFonts(): Promise<void> {
  return loadAsync({ [SERIF]: Newsreader_400Regular, [SERIF_ITALIC]: Newsreader_400Regular_Italic }).catch(
    () => undefined,
  );
}
