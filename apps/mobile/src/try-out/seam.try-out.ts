import { createElement } from 'react';
import { notebook } from './notebook';
import type { TryOut } from './seam';
import { standIns, type StandIns } from './stand-ins';
import { openSwitches } from './switches';
import { TITLE, ToolsScreen } from './ToolsScreen';

// Set at launch, before any screen exists.
let inUse: StandIns;

export const tryOut: TryOut = {
  title: TITLE,
  Screen: () => createElement(ToolsScreen, inUse),
  adapt(world) {
    inUse = standIns(world, openSwitches(notebook));
    return inUse.world;
  },
};
