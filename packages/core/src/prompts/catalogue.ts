import { GRATITUDE } from './catalogue/gratitude.ts';
import { IMPERMANENCE } from './catalogue/impermanence.ts';
import { KOAN } from './catalogue/koan.ts';
import { NATURE } from './catalogue/nature.ts';
import { RELATIONSHIPS } from './catalogue/relationships.ts';
import { SELF } from './catalogue/self.ts';
import type { CategoryId } from './categories.ts';

export interface Prompt {
  id: string;
  category: CategoryId;
  text: string;
}

/** An id is a place in its list, and journals store it: add at the end, and never reorder or remove. */
function numbered(category: CategoryId, texts: readonly string[]): Prompt[] {
  return texts.map((text, index) => ({
    id: `${category}-${String(index + 1).padStart(2, '0')}`,
    category,
    text,
  }));
}

export const PROMPTS: Record<CategoryId, readonly Prompt[]> = {
  impermanence: numbered('impermanence', IMPERMANENCE),
  gratitude: numbered('gratitude', GRATITUDE),
  self: numbered('self', SELF),
  relationships: numbered('relationships', RELATIONSHIPS),
  nature: numbered('nature', NATURE),
  koan: numbered('koan', KOAN),
};
