import type { ReactElement } from 'react';
import { useCore, useStore } from '../core-context';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const WORDS = {
  unasked: ['To reach you with the phone locked, the bell needs notifications.', 'Allow notifications'],
  blocked: [
    'Notifications or their sounds are off, so the bell rings only while the app is open.',
    'Open settings',
  ],
  inexact: [
    'With the phone locked, the bell may come minutes late until alarms are allowed.',
    'Allow alarms',
  ],
} as const;

/** Says what keeps the bell from a locked phone, if anything does. */
export function BellPermission(): ReactElement | null {
  const { bells } = useCore();
  const permission = useStore(bells.permission);
  if (permission === 'granted') return null;
  const [message, action] = WORDS[permission];
  return (
    <Notice message={message}>
      <Button kind="quiet" label={action} onPress={bells.allow} />
    </Notice>
  );
}
