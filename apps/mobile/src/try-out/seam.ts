import type { World } from '@journal/core/core.ts';
import type { ComponentType } from 'react';

export interface TryOut {
  title: string;
  Screen: ComponentType;
  /** Puts switchable stand-ins between the app and the real world. */
  adapt(world: World): World;
}

/** A build made with TRY_OUT=1 takes seam.try-out.ts in place of this file. A release has no such tools. */
export const tryOut = null as TryOut | null;
