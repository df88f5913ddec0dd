import { MAX_QUERY_LENGTH } from '@journal/core/archive/search/query.ts';
import { CATEGORY_IDS, CATEGORY_LABELS, type CategoryId } from '@journal/core/prompts/categories.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { CategoryDot } from '../../parts/Category';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { RadioRow } from '../../ui/Rows';
import { Sheet } from '../../ui/Sheet';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space, TARGET, useColors } from '../../ui/theme';

const LABEL = 'Search your reflections';
const EVERY_CATEGORY = 'All categories';

export interface Sought {
  query: string;
  category: CategoryId | null;
}

export const NOTHING_SOUGHT: Sought = { query: '', category: null };

export function isSearch({ query, category }: Sought): boolean {
  return query.trim() !== '' || category !== null;
}

export function SearchControls({
  sought,
  onChange,
}: {
  sought: Sought;
  onChange(sought: Sought): void;
}): ReactElement {
  const searching = isSearch(sought);
  return (
    <View>
      <View>
        <Field
          hideLabel
          label={LABEL}
          placeholder={LABEL}
          value={sought.query}
          onChangeText={(query) => onChange({ ...sought, query })}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.field}
        />
        {searching && (
          <Tap aria-label="Clear search" onPress={() => onChange(NOTHING_SOUGHT)} style={styles.clear}>
            <Icon name="close" size={18} />
          </Tap>
        )}
      </View>
      {searching && (
        <CategoryFilter chosen={sought.category} onChoose={(category) => onChange({ ...sought, category })} />
      )}
    </View>
  );
}

function CategoryFilter(props: {
  chosen: CategoryId | null;
  onChoose(category: CategoryId | null): void;
}): ReactElement {
  const { chosen, onChoose } = props;
  const [open, setOpen] = useState(false);
  const labelOf = (category: CategoryId | null): string =>
    category ? CATEGORY_LABELS[category] : EVERY_CATEGORY;
  return (
    <>
      <Tap aria-label={`Search in: ${labelOf(chosen)}`} onPress={() => setOpen(true)} style={styles.filter}>
        {chosen && <CategoryDot category={chosen} />}
        <Text variant="caption" tone="accent">
          {labelOf(chosen)}
        </Text>
        <Icon name="down" size={14} color={useColors().accent} />
      </Tap>
      {open && (
        <Sheet title="Search in" onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label="Category">
            {[null, ...CATEGORY_IDS].map((category) => (
              <RadioRow
                key={category ?? ''}
                label={labelOf(category)}
                mark={category && <CategoryDot category={category} />}
                chosen={category === chosen}
                onPress={() => {
                  onChoose(category);
                  setOpen(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

/** Stands where the field would, on a plan without search. */
export function LockedSearch(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Tap
      onPress={() => navigation.navigate('Paywall')}
      style={[styles.locked, { borderColor: useColors().line }]}
    >
      <Text tone="soft" style={styles.lockedWords}>
        Search with Premium
      </Text>
      <Icon name="lock" size={18} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: TARGET },
  clear: { position: 'absolute', top: 0, bottom: 0, right: 2, alignItems: 'center' },
  filter: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: space.s },
  locked: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: 14,
  },
  lockedWords: { flex: 1 },
});
