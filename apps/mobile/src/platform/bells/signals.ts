import type { BellKind } from '@journal/core/bells/bells.ts';
import closing from '../../../assets/sounds/closing.wav';
import cue from '../../../assets/sounds/cue.wav';
import interval from '../../../assets/sounds/interval.wav';
import opening from '../../../assets/sounds/opening.wav';

export const SOUNDS: Record<BellKind, number> = { opening, interval, closing, cue };

/** Milliseconds off, on, off, on. Three long, slow pulses are unlike a message's quick pair. */
export const VIBRATIONS: Record<BellKind, number[]> = {
  opening: [0, 500],
  interval: [0, 200],
  closing: [0, 600, 350, 600, 350, 600],
  cue: [0, 60],
};
