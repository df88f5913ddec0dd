import { turnsQuoting } from '@journal/core/archive/editing.ts';
import type { Session, Turn } from '@journal/core/session/session.ts';
import { ignoreStorageError } from '@journal/core/storage/database.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCore } from '../../core-context';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/Rows';
import { Sheet } from '../../ui/Sheet';
import { space } from '../../ui/theme';

interface EditReflectionProps {
  session: Session;
  turn: Turn;
  onClose(): void;
}

export function EditReflection({ session, turn, onClose }: EditReflectionProps): ReactElement {
  const { archive } = useCore();
  const { height } = useWindowDimensions();
  const [text, setText] = useState(turn.reflectionText);
  const [removing, setRemoving] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const edit = { turnId: turn.id, text };
  const questions = turnsQuoting(session, edit).map(({ aiQuestion }) => aiQuestion);
  const leave = (): void => (text === turn.reflectionText ? onClose() : setLeaving(true));

  async function save(): Promise<void> {
    const result = await archive
      .edit(session.id, edit, removing ? 'remove' : 'keep')
      .catch(ignoreStorageError);
    if (result === 'saved') onClose();
    else if (result === 'empty')
      setError('A reflection needs at least a word. To remove everything, delete the session.');
    else setError('This could not be saved. Your words are still here. Free some space and try again.');
  }

  return (
    <Sheet title="Edit reflection" onClose={leave}>
      <Field
        hideLabel
        multiline
        label="Your reflection"
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        style={{ height: height * 0.36 }}
      />
      {questions.length > 0 && (
        <SwitchRow
          label={
            questions.length > 1
              ? 'Remove the questions that quoted it'
              : 'Remove the question that quoted it'
          }
          detail={questions.join('\n')}
          value={removing}
          onChange={setRemoving}
        />
      )}
      {leaving ? (
        <Notice alert message="Your changes are not saved.">
          <Button kind="quiet" label="Keep editing" onPress={() => setLeaving(false)} />
          <Button kind="quiet" tone="danger" label="Discard" onPress={onClose} />
        </Notice>
      ) : (
        <View style={styles.actions}>
          <Button label="Save" onPress={save} />
          <Button kind="quiet" label="Cancel" onPress={leave} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.s } });
