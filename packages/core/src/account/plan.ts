export interface Plan {
  premium: boolean;
  /** Infinity when there is no limit. */
  aiQuestionsPerSession: number;
  /** Counting today. Null for the whole archive. */
  archiveDays: number | null;
  canSearch: boolean;
  canChooseCategory: boolean;
}

const FREE: Plan = {
  premium: false,
  aiQuestionsPerSession: 2,
  archiveDays: 7,
  canSearch: false,
  canChooseCategory: false,
};

const PREMIUM: Plan = {
  premium: true,
  aiQuestionsPerSession: Infinity,
  archiveDays: null,
  canSearch: true,
  canChooseCategory: true,
};

/** The one place that says what each plan allows. */
export function planFor(premium: boolean): Plan {
  return premium ? PREMIUM : FREE;
}
