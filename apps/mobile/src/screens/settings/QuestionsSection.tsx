import { useState, type ReactElement } from 'react';
import { useCore, useStore } from '../../core-context';
import { attempt } from '../../parts/attempt';
import { Notice } from '../../ui/Notice';
import { Section, SwitchRow } from '../../ui/Rows';

export function QuestionsSection(): ReactElement {
  const { settings, consent } = useCore();
  const given = useStore(settings, (values) => values.consent);
  const [unreachable, setUnreachable] = useState(false);

  async function allow(allowed: boolean): Promise<void> {
    if (allowed) setUnreachable((await consent.request()) === 'unreachable');
    else await consent.withdraw();
  }

  const details = {
    unasked: 'You will be asked before any words leave this phone.',
    declined: 'No words leave this phone. The app asks its own questions.',
  };
  return (
    <Section title="Questions">
      <SwitchRow
        label="AI questions"
        detail={
          given.state === 'granted' ? `What you send is read by ${given.processor}.` : details[given.state]
        }
        value={given.state === 'granted'}
        onChange={(allowed) => attempt(allow(allowed))}
      />
      {unreachable && (
        <Notice
          alert
          message="The server could not be reached to say who would read your words. Try later."
        />
      )}
    </Section>
  );
}
