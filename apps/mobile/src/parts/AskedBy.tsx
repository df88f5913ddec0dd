import type { AskedBy as Asker } from '@journal/core/session/session.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { ReportSheet } from './ReportSheet';

const LABELS: Record<Asker, string> = {
  ai: 'Asked by AI',
  app: 'Asked by the app',
  'stand-in': 'Not from AI',
};

/** Says who asked. Given the question, it also lets one from the server be reported. */
export function AskedBy({ asker, question }: { asker: Asker; question?: string }): ReactElement {
  const [reporting, setReporting] = useState(false);
  return (
    <View style={styles.line}>
      <Text variant="caption" tone="soft">
        {LABELS[asker]}
      </Text>
      {question && asker !== 'app' && (
        <Button
          kind="link"
          label="Report"
          aria-label="Report this question"
          onPress={() => setReporting(true)}
        />
      )}
      {question && reporting && <ReportSheet question={question} onClose={() => setReporting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', columnGap: space.m },
});
