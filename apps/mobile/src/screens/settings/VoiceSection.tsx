import type { VoiceProblem } from '@journal/core/voice/messages.ts';
import { useState, type ReactElement } from 'react';
import { useCore, useStore } from '../../core-context';
import { attempt } from '../../parts/attempt';
import { VoiceNotice } from '../../parts/VoiceNotice';
import { Section, SwitchRow } from '../../ui/Rows';

export function VoiceSection(): ReactElement {
  const { settings, voice } = useCore();
  const on = useStore(settings, (values) => values.handsFree);
  const [problem, setProblem] = useState<VoiceProblem | null>(null);

  async function turn(wanted: boolean): Promise<void> {
    setProblem(null);
    if (wanted) setProblem(await voice.handsFree.turnOn());
    else await settings.update({ handsFree: false });
  }

  return (
    <Section title="Voice">
      <SwitchRow
        label="Hands-free"
        detail="A whole session with your eyes closed. Questions are read aloud, and a tap anywhere or a long silence sends your answer."
        value={on}
        onChange={(wanted) => attempt(turn(wanted))}
      />
      {problem && <VoiceNotice alert problem={problem} />}
    </Section>
  );
}
