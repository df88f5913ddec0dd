export type BellKind = 'opening' | 'interval' | 'closing' | 'cue';

/** `pulse` only vibrates. */
export type AlarmKind = Exclude<BellKind, 'cue'> | 'pulse' | 'reminder';

/** A local notification: the system delivers it whether the app is asleep or dead. */
export interface Alarm {
  kind: AlarmKind;
  at: number;
  audible: boolean;
}

/** `inexact`: notifications are allowed, but Android may hold them back for minutes. */
export type AlarmPermission = 'granted' | 'unasked' | 'blocked' | 'inexact';

/** An alarm that falls due while the app is in the foreground must do nothing. */
export interface Alarms {
  /** False where every notification vibrates as a message does. */
  readonly vibrateInPatterns: boolean;
  permission(): Promise<AlarmPermission>;
  /** Shows the system's question, or its settings page once it will no longer ask. */
  request(missing: Exclude<AlarmPermission, 'granted'>): Promise<void>;
  pendingIds(): Promise<string[]>;
  schedule(id: string, alarm: Alarm, inMs: number): Promise<void>;
  cancel(id: string): Promise<void>;
  clearDelivered(): Promise<void>;
}

export interface BellsWorld {
  /** Gets the sounds ready while the person's tap still allows it. */
  prepare(): Promise<void>;
  /** Resolves as the sound begins. Silent on a muted phone. */
  play(kind: BellKind): Promise<void>;
  vibrate(kind: BellKind): void;
  keepAwake(on: boolean): Promise<void>;
  alarms: Alarms;
}
