import { createElement } from 'react';
import type { TryOut } from './seam';
import { openStandIns, type StandIns } from './stand-ins';
import { ToolsScreen } from './ToolsScreen';

let standIns: StandIns;

export const tryOut: TryOut = {
  title: 'Try-out tools',
  Screen: () => createElement(ToolsScreen, { standIns }),
  async adapt(world) {
    standIns = await openStandIns(world);
    return standIns.world;
  },
};
