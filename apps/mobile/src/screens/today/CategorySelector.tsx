import { CATEGORY_IDS, CATEGORY_LABELS, type CategoryId } from '@journal/core/prompts/categories.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { useAppNavigation } from '../../navigation/routes';
import { attempt } from '../../parts/attempt';
import { CategoryDot } from '../../parts/Category';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { RadioRow } from '../../ui/Rows';
import { Sheet } from '../../ui/Sheet';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

/** The day's category as a chip. Pressing it chooses another, or shows why it is locked. */
export function CategorySelector(): ReactElement {
  const { today, account } = useCore();
  const navigation = useAppNavigation();
  const colors = useColors();
  const category = useStore(today, (value) => value.prompt.category);
  const allowed = useStore(account.plan, (plan) => plan.canChooseCategory);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Tap
        aria-label={`${CATEGORY_LABELS[category]}. Choose a category${allowed ? '' : ', locked'}`}
        onPress={() => (allowed ? setChoosing(true) : navigation.navigate('Paywall'))}
        style={styles.target}
      >
        <View style={[styles.chip, { backgroundColor: colors.tint }]}>
          <CategoryDot category={category} />
          <Text variant="caption" tone="accent" style={styles.name}>
            {CATEGORY_LABELS[category]}
          </Text>
          <Icon name={allowed ? 'down' : 'lock'} size={14} color={colors.accent} />
        </View>
      </Tap>
      {choosing && <CategorySheet onClose={() => setChoosing(false)} />}
    </>
  );
}

function CategorySheet({ onClose }: { onClose(): void }): ReactElement {
  const { today, settings } = useCore();
  const chosen = useStore(settings, (values) => values.chosenCategory);
  const fixed = useStore(today, (value) => value.promptIsFixed);

  function choose(category: CategoryId | null): void {
    attempt(today.chooseCategory(category));
    // With nothing changing behind it, the sheet stays to show that the choice was taken.
    if (!fixed) onClose();
  }

  return (
    <Sheet title="Category" onClose={onClose}>
      {fixed && (
        <Text tone="soft">You have sat with today’s prompt, so your choice applies from tomorrow.</Text>
      )}
      <View role="radiogroup" aria-label="Category">
        <RadioRow
          label="Rotate"
          detail="A different one each day"
          chosen={chosen === null}
          onPress={() => choose(null)}
        />
        {CATEGORY_IDS.map((id) => (
          <RadioRow
            key={id}
            mark={<CategoryDot category={id} />}
            label={CATEGORY_LABELS[id]}
            chosen={chosen === id}
            onPress={() => choose(id)}
          />
        ))}
      </View>
      <Button kind="quiet" label="Close" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 99,
  },
  name: { fontWeight: '500' },
});
