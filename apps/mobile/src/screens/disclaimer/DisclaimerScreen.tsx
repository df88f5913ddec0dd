import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../core-context';
import { attempt } from '../../parts/attempt';
import { DISCLAIMER } from '../../parts/disclaimer';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { CornerRings } from '../../ui/Rings';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

const WHERE_IT_LIVES =
  'Your journal lives only on this phone, and will not come back with a phone restore. To keep it safe, make a backup from Settings.';

export function DisclaimerScreen(): ReactElement {
  const { settings } = useCore();
  return (
    <Screen
      backdrop={<CornerRings />}
      contentStyle={styles.content}
      footer={
        <Button label="Continue" onPress={() => attempt(settings.update({ disclaimerAccepted: true }))} />
      }
    >
      <Heading variant="display">One question a day, and time to sit with it.</Heading>
      <Text tone="soft" style={styles.lead}>
        Sit in silence, say what came, and be asked one thing more.
      </Text>
      <Point title="A practice, not treatment" text={DISCLAIMER} />
      <Point title="Yours alone" text={WHERE_IT_LIVES} />
    </Screen>
  );
}

function Point({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View style={[styles.point, { borderColor: useColors().line }]}>
      <Text variant="label" heading={2}>
        {title}
      </Text>
      <Text variant="caption" tone="soft">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-end' },
  lead: { marginBottom: space.m },
  point: { borderTopWidth: 1, paddingTop: space.m, gap: space.xs },
});
