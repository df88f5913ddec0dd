import type { ReactElement } from 'react';
import type { Launch } from '../../launch';
import { Explanation } from './Explanation';
import { RescueAction } from './RescueAction';

const TROUBLES = {
  elsewhere: {
    title: 'Your journal is open in another tab',
    message: 'It can be open in one place at a time. Close the other tab and it will open here.',
  },
  newer: {
    title: 'This journal needs a newer app',
    message: 'A later version wrote it. Nothing has been changed. Update the app to open it.',
  },
  unavailable: {
    title: 'The journal cannot be opened here',
    message:
      'Its storage is not available, and nothing has been changed. Close the app and open it again. In a browser it needs an ordinary window, at localhost or an HTTPS address.',
  },
  full: {
    title: 'There is no room left on this device',
    message: 'What you have written is safe. Free some space, then open the app again.',
  },
  damaged: {
    title: 'Part of the journal cannot be read',
    message:
      'Nothing has been deleted or reset. Save what can still be read, then reinstall the app and import that file, along with any backup.',
  },
  failed: {
    title: 'The journal did not open',
    message:
      'Nothing has been deleted. Close the app and open it again. You can also save a copy of what can be read.',
  },
};

/** What shows until the journal is open: nothing while it opens, or the reason that it cannot. */
export function TroubleScreen({
  launch,
}: {
  launch: Exclude<Launch, { kind: 'open' }>;
}): ReactElement | null {
  if (launch.kind === 'opening') return null;
  if (launch.kind !== 'fault') return <Explanation {...TROUBLES[launch.kind]} />;
  return (
    <Explanation {...TROUBLES[launch.fault]}>
      <RescueAction world={launch.world} />
    </Explanation>
  );
}
