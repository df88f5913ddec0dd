import { planFor } from '@journal/core/account/plan.ts';
import type { Catalogue } from '@journal/core/account/purchases.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { count } from '../../parts/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

const FREE = planFor(false);

export function Benefits({ quotas }: Pick<Catalogue, 'quotas'>): ReactElement {
  const { accent } = useColors();
  const cap = quotas
    ? `Up to ${count(quotas.premium, 'AI question')} a day`
    : 'AI questions up to a daily cap';
  const freeCap = quotas ? ` and ${quotas.free} a day` : '';
  const benefits = {
    'Go on for longer': `${cap}, in place of ${FREE.aiQuestionsPerSession} a session${freeCap}. They need your words to be sent, and you are asked first.`,
    'Your whole archive': `Read and search every session, not only the last ${FREE.archiveDays} days.`,
    'Choose your category': 'Stay with one theme for a while.',
  };
  return (
    <View role="list" style={styles.list}>
      {Object.entries(benefits).map(([name, detail]) => (
        <View key={name} role="listitem" style={styles.benefit}>
          <Icon name="check" color={accent} />
          <View style={styles.words}>
            <Text variant="serif">{name}</Text>
            <Text variant="caption" tone="soft">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.m, marginVertical: space.s },
  benefit: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, gap: 2 },
});
