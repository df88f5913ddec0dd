import { MAX_QUESTION_LENGTH, REPORT_REASONS, type QuestionReport } from '@journal/core/api/deepen.ts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCore } from '../core-context';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { RadioRow } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const REASONS: Record<QuestionReport['reason'], string> = {
  advice: 'It gives advice',
  hurtful: 'It is hurtful',
  unsafe: 'It feels unsafe',
  nonsense: 'It makes no sense',
  other: 'Something else',
};

export function ReportSheet({ question, onClose }: { question: string; onClose(): void }): ReactElement {
  const { followUps } = useCore();
  const [text, setText] = useState(question);
  const [reason, setReason] = useState<QuestionReport['reason'] | null>(null);
  const [state, setState] = useState<'writing' | 'sending' | 'failed' | 'sent'>('writing');

  async function send(): Promise<void> {
    if (!reason) return;
    setState('sending');
    setState((await followUps.report({ question: text.trim(), reason })) ? 'sent' : 'failed');
  }

  if (state === 'sent') {
    return (
      <Sheet title="Report sent" onClose={onClose}>
        <Text tone="soft">Thank you. It is tied to nobody, and is deleted after 30 days.</Text>
        <Button label="Close" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Report this question" onClose={onClose}>
      <Text tone="soft">
        Only the words below and your reason are sent. Take out anything of your own first.
      </Text>
      <Field
        label="Question"
        multiline
        maxLength={MAX_QUESTION_LENGTH}
        value={text}
        onChangeText={setText}
        style={{ minHeight: 104 }}
      />
      <View role="radiogroup" aria-label="Reason">
        {REPORT_REASONS.map((id) => (
          <RadioRow key={id} label={REASONS[id]} chosen={id === reason} onPress={() => setReason(id)} />
        ))}
      </View>
      {state === 'failed' && <Notice alert message="The report did not go through. Try again in a while." />}
      <Button
        label="Send report"
        disabled={!reason || text.trim() === '' || state === 'sending'}
        onPress={send}
      />
      <Button kind="quiet" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
