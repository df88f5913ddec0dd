import type { StorePlan } from '@journal/core/account/ports.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { RADIUS, space, useColors } from '../../ui/theme';

interface PlansProps {
  plans: StorePlan[];
  chosen: StorePlan;
  onChoose(id: string): void;
}

/** The store's plans at the store's prices, and the terms of the one chosen. */
export function Plans({ plans, chosen, onChoose }: PlansProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.offer}>
      <View role="radiogroup" aria-label="Premium plan" style={styles.plans}>
        {plans.map((plan) => (
          <Tap
            key={plan.id}
            role="radio"
            aria-checked={plan === chosen}
            onPress={() => onChoose(plan.id)}
            style={[
              styles.plan,
              plan === chosen
                ? { borderColor: colors.accent, backgroundColor: colors.tint }
                : { borderColor: colors.line },
            ]}
          >
            <Text variant="serif">{plan.price}</Text>
            <Text variant="caption" tone="soft">
              every {plan.period}
            </Text>
          </Tap>
        ))}
      </View>
      <Text variant="caption" tone="soft">
        Premium renews automatically at {chosen.price} every {chosen.period}, until you cancel in the store at
        least a day before it renews. Your journal, export and backup stay free either way.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 12 },
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  plan: { flexGrow: 1, minWidth: 120, padding: space.m, borderWidth: 1, borderRadius: RADIUS },
});
