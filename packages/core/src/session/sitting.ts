/** A stretch of silence. Its time is read from the clock, never counted in ticks. */
export interface Sitting {
  /** `question` is a minute with a follow-up question, which adds nothing to the session's length. */
  kind: 'session' | 'question';
  plannedMs: number;
  /** Time sat before `runningSince`. Negative while settling. */
  bankedMs: number;
  /** Null while paused. */
  runningSince: number | null;
}

export interface SittingEnd {
  sitting: Sitting;
  early: boolean;
  /** How long ago the time ran out. More than a moment means that the app was asleep. */
  lateMs: number;
}

/** Negative while settling, and more than planned once the time is up. */
export function spentMs(sitting: Sitting, now: number): number {
  return sitting.bankedMs + (sitting.runningSince === null ? 0 : Math.max(0, now - sitting.runningSince));
}

export function elapsedSeconds(sitting: Sitting, now: number): number {
  return Math.floor(Math.min(Math.max(spentMs(sitting, now), 0), sitting.plannedMs) / 1000);
}

export function remainingSeconds(sitting: Sitting, now: number): number {
  return sitting.plannedMs / 1000 - elapsedSeconds(sitting, now);
}
