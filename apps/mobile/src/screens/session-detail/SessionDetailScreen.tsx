import { hadCare, type Session } from '@journal/core/session/session.ts';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../core-context';
import type { RouteProps } from '../../navigation/routes';
import { attempt } from '../../parts/attempt';
import { DeleteSession } from '../../parts/DeleteSession';
import { SupportLink } from '../../parts/SupportSheet';
import { SessionHeading, Transcript } from '../../parts/Transcript';
import { useArchiveQuery } from '../../parts/use-archive';
import { Button } from '../../ui/Button';
import { BackButton, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { EditReflection } from './EditReflection';

export function SessionDetailScreen({ route, navigation }: RouteProps<'SessionDetail'>): ReactElement {
  const { archive, practice, settings } = useCore();
  const { id } = route.params;
  const session = useArchiveQuery(useCallback(() => archive.session(id), [archive, id]));
  const [deleting, setDeleting] = useState(false);
  const back = <BackButton onPress={navigation.goBack} />;

  if (!session) {
    return (
      <Screen header={back}>
        {session === null && <Text tone="soft">This session is no longer among those shown.</Text>}
      </Screen>
    );
  }

  const prompt = { id: session.promptId, category: session.category, text: session.promptText };
  return (
    <Screen
      header={
        <>
          {back}
          <Button kind="quiet" tone="soft" label="Delete" onPress={() => setDeleting(true)} />
        </>
      }
    >
      <SessionHeading session={session} />
      <View style={styles.transcript}>
        <EditableTranscript session={session} />
      </View>
      <Button
        kind="outline"
        label="Sit with this prompt again"
        onPress={() => attempt(practice.start(prompt, settings.get().defaultSeconds))}
      />
      {hadCare(session) && <SupportLink />}
      {deleting && (
        <DeleteSession session={session} onClose={() => setDeleting(false)} onDeleted={navigation.goBack} />
      )}
    </Screen>
  );
}

function EditableTranscript({ session }: { session: Session }): ReactElement {
  const [editingId, setEditingId] = useState<string | null>(null);
  const editing = session.turns.find(({ id }) => id === editingId);
  return (
    <>
      <Transcript
        session={session}
        renderReflection={(turn) => (
          <View>
            <Text selectable>{turn.reflectionText}</Text>
            <Button
              kind="link"
              label="Edit"
              aria-label={`Edit reflection ${turn.index + 1}`}
              onPress={() => setEditingId(turn.id)}
              style={styles.edit}
            />
          </View>
        )}
      />
      {editing && <EditReflection session={session} turn={editing} onClose={() => setEditingId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { flexGrow: 1, marginTop: space.s },
  edit: { alignSelf: 'flex-start', marginTop: -space.xs, marginBottom: -space.s },
});
