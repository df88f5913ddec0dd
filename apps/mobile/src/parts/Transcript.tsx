import type { Session, Turn } from '@journal/core/session/session.ts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { AskedBy } from './AskedBy';
import { CategoryLine } from './Category';
import { duration, fullDate } from './format';
import { TurnNotes } from './TurnNotes';

/** A session's category, length and date, then its prompt. */
export function SessionHeading({ session }: { session: Session }): ReactElement {
  return (
    <>
      <CategoryLine
        category={session.category}
        after={[duration(session.elapsedSeconds), fullDate(session.date)]}
      />
      <Heading>{session.promptText}</Heading>
    </>
  );
}

interface TranscriptProps {
  session: Session;
  /** Replaces the plain text of each reflection, for a screen that edits or highlights it. */
  renderReflection?(turn: Turn): ReactNode;
}

export function Transcript({ session, renderReflection }: TranscriptProps): ReactElement {
  if (session.turns.length === 0) return <Text tone="soft">A sitting without words.</Text>;
  return (
    <View style={styles.turns}>
      {session.turns.map((turn) => (
        <View key={turn.id} style={styles.turns}>
          {renderReflection ? renderReflection(turn) : <Text selectable>{turn.reflectionText}</Text>}
          {turn.aiQuestion !== null && (
            <View>
              <Text variant="asked" tone="accent" selectable>
                {turn.aiQuestion}
              </Text>
              {turn.askedBy && <AskedBy asker={turn.askedBy} question={turn.aiQuestion} />}
            </View>
          )}
          <TurnNotes sessionId={session.id} turn={turn} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ turns: { gap: space.m } });
