import type { Offer } from '@journal/core/account/world.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { count } from '../../parts/format';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

const NAMES = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };

/** "$4.99 a month", "$12.99 every 3 months" */
function priceOf({ price, period }: Offer): string {
  return period.count === 1
    ? `${price} a ${period.unit}`
    : `${price} every ${count(period.count, period.unit)}`;
}

interface OffersProps {
  offers: Offer[];
  chosen: Offer;
  onChoose(id: string): void;
}

export function Offers({ offers, chosen, onChoose }: OffersProps): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.group}>
      {offers.map((offer) => {
        const { unit, count: units } = offer.period;
        const isChosen = offer === chosen;
        return (
          <Tap
            key={offer.id}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(offer.id)}
            style={[
              styles.offer,
              isChosen
                ? { borderColor: colors.accent, backgroundColor: colors.tint }
                : { borderColor: colors.line },
            ]}
          >
            <View
              style={[
                styles.ring,
                { borderColor: isChosen ? colors.accent : colors.edge },
                isChosen && styles.filled,
              ]}
            />
            <View style={styles.words}>
              <Text variant="label">{units === 1 ? NAMES[unit] : count(units, unit)}</Text>
              <Text>{priceOf(offer)}</Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.s },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderWidth: 1,
    borderRadius: space.m,
  },
  ring: { width: 18, height: 18, borderRadius: 9, borderWidth: 1 },
  filled: { borderWidth: 5 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
});
