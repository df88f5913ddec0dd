import type { Session } from '@journal/core/session/session.ts';
import type { ReactElement } from 'react';
import { useCore } from '../core-context';
import { Confirm } from '../ui/Sheet';
import { attempt } from './attempt';
import { fullDate } from './format';

interface DeleteSessionProps {
  session: Pick<Session, 'id' | 'date'>;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteSession({ session, onClose, onDeleted }: DeleteSessionProps): ReactElement {
  const { archive } = useCore();
  return (
    <Confirm
      destructive
      title="Delete this session?"
      message={`The session of ${fullDate(session.date)} and all its words will be removed for good. Backups and exports that you have already made keep their copy.`}
      confirmLabel="Delete session"
      onClose={onClose}
      onConfirm={() => {
        onClose();
        attempt(archive.remove(session.id).then(onDeleted));
      }}
    />
  );
}
