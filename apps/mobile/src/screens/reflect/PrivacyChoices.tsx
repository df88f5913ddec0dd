import { buildRequest } from '@journal/core/follow-up/request.ts';
import type { Session } from '@journal/core/session/session.ts';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

export function PrivacyChoices({ session }: { session: Session }): ReactElement {
  const { practice, settings } = useCore();
  const colors = useColors();
  const keep = useStore(practice.draft, (draft) => draft.keepOnPhone);
  const declined = useStore(settings, (values) => values.consent.state === 'declined');
  const [previewing, setPreviewing] = useState(false);

  if (declined) {
    return (
      <Text variant="caption" tone="soft" style={styles.allKept}>
        Everything stays on this phone.
      </Text>
    );
  }
  return (
    <View style={styles.line}>
      <Tap
        role="checkbox"
        aria-checked={keep}
        onPress={() => practice.draft.keepOnPhone(!keep)}
        style={styles.keep}
      >
        <View
          style={[
            styles.box,
            keep
              ? { backgroundColor: colors.accent, borderColor: colors.accent }
              : { borderColor: colors.edge },
          ]}
        >
          {keep && <Icon name="check" size={14} color={colors.onAccent} />}
        </View>
        <Text variant="caption" tone="soft" style={styles.shrinks}>
          Keep this one on my phone
        </Text>
      </Tap>
      <Button kind="link" label="What is sent" onPress={() => setPreviewing(true)} />
      {previewing && <Preview session={session} onClose={() => setPreviewing(false)} />}
    </View>
  );
}

function Preview({ session, onClose }: { session: Session; onClose(): void }): ReactElement {
  const { practice, settings, followUps } = useCore();
  const { text, keepOnPhone } = useStore(practice.draft);
  const { consent } = useStore(settings);
  const request = buildRequest(session, text);
  return (
    <Sheet title="What Send transmits" onClose={onClose}>
      {followUps.wouldSend(session, text, keepOnPhone) ? (
        <>
          <Text tone="soft">
            {consent.state === 'granted'
              ? `These words go to ${consent.processor}`
              : 'If you agree when asked, these words go'}
            , with a token that counts your questions for the day. Nothing else does.
          </Text>
          <Part label="The prompt" text={request.prompt} />
          {request.turns.map((turn, index) => (
            <Fragment key={index}>
              <Part label="Earlier, you said" text={turn.reflection} />
              {turn.question !== null && <Part label="And were asked" text={turn.question} />}
            </Fragment>
          ))}
          <Part label="Your reflection" text={request.reflection || 'Nothing yet.'} />
        </>
      ) : (
        <Text tone="soft">Nothing. This reflection stays on your phone.</Text>
      )}
      <Button kind="outline" label="Close" onPress={onClose} />
    </Sheet>
  );
}

function Part({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View style={[styles.part, { borderColor: useColors().line }]}>
      <Text variant="caption" tone="soft">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: space.s },
  keep: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
  shrinks: { flexShrink: 1 },
  box: {
    width: 18,
    height: 18,
    borderRadius: 5,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  allKept: { paddingVertical: 12 },
  part: { borderTopWidth: 1, paddingTop: 12, gap: 2 },
});
