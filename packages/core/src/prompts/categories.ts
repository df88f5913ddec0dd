/** In the order in which the days rotate through them. */
export const CATEGORY_IDS = ['impermanence', 'gratitude', 'self', 'relationships', 'nature', 'koan'] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export const CATEGORY_LABELS: Record<CategoryId, string> = {
  impermanence: 'Impermanence',
  gratitude: 'Gratitude',
  self: 'Self',
  relationships: 'Relationships',
  nature: 'Nature',
  koan: 'Koan',
};
