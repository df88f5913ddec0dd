import type { Entry } from '@journal/core/archive/entries.ts';
import { monthOf } from '@journal/core/archive/months.ts';
import { SEARCH_PAGE } from '@journal/core/archive/search/search.ts';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { useAppNavigation } from '../../navigation/routes';
import { count } from '../../parts/format';
import { useArchivePages, useArchiveQuery, type PageQuery } from '../../parts/use-archive';
import { Announcement } from '../../ui/Announcement';
import { Heading } from '../../ui/Heading';
import { Screen } from '../../ui/Screen';
import { column, space } from '../../ui/theme';
import { BackupReminder, ListEnd, NothingFound } from './ArchiveNotes';
import { Calendar, type Place } from './Calendar';
import { monthTitle } from './month-title';
import { isSearch, LockedSearch, NOTHING_SOUGHT, SearchControls } from './SearchControls';
import { SessionRow } from './SessionRow';
import { WhileInFront } from './WhileInFront';

const LIST_PAGE = 100;
// Rows are replaced wholesale by a search or a jump, so holding one of them in place would move the header.
const FREE_TO_MOVE = { disabled: true };
const idOf = (row: Entry): string => row.id;

export function ArchiveScreen(): ReactElement {
  const { archive, account } = useCore();
  const navigation = useAppNavigation();
  const list = useRef<FlashListRef<Entry>>(null);
  useScrollToTop(list);
  const canSearch = useStore(account.plan, (plan) => plan.canSearch);
  const [sought, setSought] = useState(NOTHING_SOUGHT);
  const [place, setPlace] = useState<Place | null>(null);
  const searching = canSearch && isSearch(sought);

  const calendar = useArchiveQuery(
    useCallback(() => archive.calendar(place ? monthOf(place.until) : undefined), [archive, place]),
  );
  const query: PageQuery<Entry> = useCallback(
    (page) =>
      searching ? archive.search({ ...sought, ...page }) : archive.list({ until: place?.until, ...page }),
    [archive, searching, sought, place],
  );
  const { rows, isCurrent, more } = useArchivePages(query, searching ? SEARCH_PAGE : LIST_PAGE);
  const isEmpty = rows?.length === 0;

  // A deletion or a lapse can leave nothing at the place that was jumped to.
  if (place && !searching && isCurrent && isEmpty) setPlace(null);

  // The chosen day's sessions come first. On a small phone they would be out of sight below the calendar.
  const showsChosenDay = isCurrent && !searching && place?.dayIsChosen;
  useEffect(() => {
    if (showsChosenDay) void list.current?.scrollToIndex({ index: 0, viewPosition: 0.9, animated: true });
  }, [showsChosenDay, place]);

  useEffect(() => list.current?.scrollToTop({ animated: false }), [searching]);

  const open = useCallback((id: string) => navigation.navigate('SessionDetail', { id }), [navigation]);
  const titledMonth = searching ? undefined : calendar?.month;
  const renderRow = useCallback(
    ({ item, index }: { item: Entry; index: number }) => {
      const above = rows?.[index - 1]?.date ?? titledMonth ?? '';
      const heading = monthOf(above) === monthOf(item.date) ? null : monthTitle(item.date);
      return <SessionRow row={item} heading={heading} onOpen={open} />;
    },
    [rows, titledMonth, open],
  );

  const header = (
    <View style={[column, styles.header]}>
      <Heading variant="display" style={styles.title}>
        Archive
      </Heading>
      {canSearch ? <SearchControls sought={sought} onChange={setSought} /> : calendar && <LockedSearch />}
      {!searching && (
        <View style={styles.browsing}>
          {calendar && <Calendar calendar={calendar} place={place} onMove={setPlace} />}
          <BackupReminder />
        </View>
      )}
    </View>
  );

  return (
    <Screen aboveTabs scrolls={false}>
      <WhileInFront>
        <FlashList
          ref={list}
          data={calendar === undefined ? undefined : rows}
          renderItem={renderRow}
          keyExtractor={idOf}
          onEndReached={more}
          onEndReachedThreshold={searching ? 1 : 4}
          maintainVisibleContentPosition={FREE_TO_MOVE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={header}
          ListFooterComponent={
            searching ? (
              isEmpty ? (
                <NothingFound inCategory={!!sought.category} />
              ) : null
            ) : (
              rows && <ListEnd isEmpty={calendar === null} />
            )
          }
        />
      </WhileInFront>
      <Announcement text={searching && isCurrent && rows ? found(rows.length) : null} />
    </Screen>
  );
}

function found(shown: number): string {
  return shown < SEARCH_PAGE ? `${count(shown, 'session')} found` : 'Many sessions found';
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.l },
  header: { paddingTop: space.l },
  title: { marginBottom: space.m },
  browsing: { paddingVertical: space.s },
});
