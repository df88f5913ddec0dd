import { rescueJournal } from '@journal/core/archive/transfer/rescue.ts';
import type { World } from '@journal/core/core.ts';
import { useState, type ReactElement } from 'react';
import { UNSAVED } from '../../parts/backup-words';
import { count } from '../../parts/format';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

type Rescued = Awaited<ReturnType<typeof rescueJournal>>;

export function RescueAction({ world }: { world: World }): ReactElement {
  const [state, setState] = useState<Rescued | 'working' | null>(null);

  async function rescue(): Promise<void> {
    setState('working');
    setState(await rescueJournal(world.driver, world.clock, world.archive.files));
  }

  return (
    <>
      {state && state !== 'working' && <Notice alert message={describe(state)} />}
      <Button
        label={state === 'working' ? 'Reading the journal' : 'Save what can be read'}
        disabled={state === 'working'}
        onPress={rescue}
      />
    </>
  );
}

function describe(rescued: Rescued): string {
  if (rescued.kind === 'unsaved') return UNSAVED;
  if (rescued.kind === 'nothing') {
    return 'No session could be read. The journal is left as it is. If you have a backup, it can be imported into a fresh install.';
  }
  return `The file holds ${count(rescued.sessions, 'session')}, unencrypted. To bring them back, choose Import a file under Backup and export in Settings.`;
}
