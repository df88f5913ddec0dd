import { useEffect, useState, type ReactElement } from 'react';
import { useCore, useStore } from '../../core-context';
import { attempt } from '../../parts/attempt';
import { Notice } from '../../ui/Notice';
import { Section, SwitchRow } from '../../ui/Rows';

const DETAILS = {
  phone: {
    available:
      'Asks for your face, fingerprint or passcode when you come back, and hides the app in the app switcher.',
    missing: 'This needs a passcode on the phone. Set one in the phone’s settings.',
  },
  passkey: {
    available:
      'Asks for this device’s own lock, through a passkey, when you come back to this tab. It covers the screen and does not encrypt the journal.',
    missing:
      'This needs a passkey, which this browser cannot make here. It takes a device with a lock of its own, and an address with a name, such as localhost.',
  },
};

export function LockSection(): ReactElement {
  const { lock, settings } = useCore();
  const on = useStore(settings, (values) => values.appLock);
  const [available, setAvailable] = useState(true);
  const [refused, setRefused] = useState(false);

  useEffect(() => void lock.available().then(setAvailable), [lock]);

  // The switch stays live, since a passcode may have been set since this screen opened.
  async function turn(wanted: boolean): Promise<void> {
    const usable = await lock.available();
    setAvailable(usable);
    setRefused((wanted && !usable) || !(await lock.turn(wanted)));
  }

  return (
    <Section title="Lock">
      <SwitchRow
        label="App lock"
        detail={DETAILS[lock.method][available ? 'available' : 'missing']}
        value={on}
        onChange={(wanted) => attempt(turn(wanted))}
      />
      {refused && (
        <Notice
          alert
          message={`${available ? 'That was not confirmed' : 'There is nothing to lock with yet'}, so the lock is still ${on ? 'on' : 'off'}.`}
        />
      )}
    </Section>
  );
}
