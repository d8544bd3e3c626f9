import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectTrueActivity } from '../../store/feedSelectors.js';
import { selectFeed } from '../../store/feedSlice.js';
import Button from '../../ui/Button.js';
import { cellStack } from '../../ui/layout/cellStack.js';
import Screen from '../../ui/layout/Screen.js';
import { spacing } from '../../ui/theme.js';
import FeedFooter from './FeedFooter.js';
import FeedRow from './FeedRow.js';
import HomeSummary from './HomeSummary.js';
import { FIRST_ROWS, useHeldFeed } from './useHeldFeed.js';
import { useOlderActivity } from './useOlderActivity.js';

// A cell, and always drawn as one of the first. On the web, a list leaves its header out when it
// guesses where new rows lie, and would then draw a dozen at once and drop those in view.
const SUMMARY = { id: 'summary' };

const Home = memo(function Home({ items, hasOlder, status, loadOlder }) {
  const list = useRef(null);
  const { rows, isCut, showAll, newCount, onScroll, onHeaderLayout, showNew } = useHeldFeed(
    items,
    list,
  );
  useScrollToTop(list);

  const scrollTo = useCallback(
    (offset) => list.current?.scrollToOffset({ offset, animated: false }),
    [],
  );
  const oldest = hasOlder || isCut ? null : rows?.at(-1);
  const cells = useMemo(() => [SUMMARY, ...(rows ?? [])], [rows]);
  const renderItem = useCallback(
    ({ item, index }) =>
      item === SUMMARY ? (
        <HomeSummary onLayout={onHeaderLayout} onScrollTo={scrollTo} />
      ) : (
        <FeedRow entry={item} isFirst={index === 1} isLast={item === oldest} />
      ),
    [oldest, onHeaderLayout, scrollTo],
  );

  function handleEndReached() {
    if (isCut) showAll();
    else if (hasOlder && !status) loadOlder();
  }

  return (
    <Screen scroll={false} edges={[]}>
      <FlatList
        ref={list}
        testID="home"
        data={cells}
        renderItem={renderItem}
        // Keeps `renderItem` as it is, so that a new page redraws none of the rows before it.
        strictMode
        onScroll={onScroll}
        scrollEventThrottle={50}
        ListFooterComponent={
          <FeedFooter
            hasFeed={Boolean(items)}
            status={hasOlder ? status : null}
            onRetry={loadOlder}
          />
        }
        onEndReached={handleEndReached}
        onEndReachedThreshold={0.5}
        initialNumToRender={1 + FIRST_ROWS}
        maxToRenderPerBatch={4}
        updateCellsBatchingPeriod={10}
        windowSize={5}
        // The nudge sheet is mounted inside this list, and its buttons must take the first tap.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {newCount > 0 && (
        <View style={styles.news}>
          <Button
            small
            title={`${newCount} new`}
            label={`Show new activity: ${newCount}`}
            onPress={showNew}
          />
        </View>
      )}
    </Screen>
  );
});

// The feed lies below Today and the nudges, so a change is drawn there first.
export default function HomeScreen() {
  const hasOlder = useDeferredValue(useSelector((state) => selectFeed(state)?.hasOlder));
  const items = useDeferredValue(useSelector(selectTrueActivity, shallowEqual));
  const { status, loadOlder } = useOlderActivity();
  // A page is loading until its rows are drawn, or the list would ask for the next one at once.
  const lastStatus = useDeferredValue(status);
  return (
    <Home items={items} hasOlder={hasOlder} status={status ?? lastStatus} loadOlder={loadOlder} />
  );
}

const styles = StyleSheet.create({
  content: { ...cellStack, padding: spacing.lg },
  news: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
