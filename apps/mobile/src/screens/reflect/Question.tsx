import {
  currentQuestion,
  lastAnswered,
  showsPremiumNudge,
  type Session,
} from '@journal/core/session/session.ts';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { useAppNavigation } from '../../navigation/routes';
import { AskedBy } from '../../parts/AskedBy';
import { TurnNotes } from '../../parts/TurnNotes';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { FadeIn } from '../../ui/motion';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

/** The question in hand, with the last thing said above it or, if no question came of that, below it. */
export function Question({
  session,
  onSitWithThis,
}: {
  session: Session;
  onSitWithThis(): void;
}): ReactElement {
  const question = currentQuestion(session);
  const answered = lastAnswered(session);
  const last = session.turns.at(-1);
  const { listening } = useCore().voice.dictation;
  // A screen reader would speak the question into the open microphone.
  const mayTakeFocus = useCallback(() => !listening.get(), [listening]);
  return (
    <>
      {last && last === answered && <Said text={last.reflectionText} />}
      <FadeIn key={question}>
        <Heading mayTakeFocus={mayTakeFocus}>{question}</Heading>
        {answered?.askedBy && (
          <View style={styles.about}>
            <AskedBy asker={answered.askedBy} question={question} />
            <Button kind="link" label="Sit with this" onPress={onSitWithThis} />
          </View>
        )}
      </FadeIn>
      {last && last !== answered && <Said text={last.reflectionText} />}
      {last && <TurnNotes sessionId={session.id} turn={last} />}
      {last?.aiStatus === 'skipped' && last !== answered && <SavedWithoutQuestion session={session} />}
    </>
  );
}

function Said({ text }: { text: string }): ReactElement {
  return (
    <View style={[styles.said, { borderColor: useColors().line }]}>
      <Text variant="caption" tone="soft" numberOfLines={3}>
        {text}
      </Text>
    </View>
  );
}

function SavedWithoutQuestion({ session }: { session: Session }): ReactElement {
  const navigation = useAppNavigation();
  const limited = useStore(useCore().account.plan, (plan) => plan.aiQuestionsPerSession < Infinity);
  if (!limited || !showsPremiumNudge(session)) {
    return (
      <Text variant="caption" tone="soft" role="status">
        Saved on this phone. Say more if you would like to.
      </Text>
    );
  }
  return (
    <Tap onPress={() => navigation.navigate('Paywall')}>
      <Text variant="caption" tone="soft" aria-live="polite">
        Saved.{' '}
        <Text variant="caption" tone="accent">
          Premium keeps the questions coming.
        </Text>
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  said: { borderLeftWidth: 2, paddingLeft: 14, marginVertical: space.xs },
  about: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    marginBottom: -space.s,
  },
});
