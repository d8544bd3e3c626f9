import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useRef } from 'react';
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

const Home = memo(function Home({ items, hasOlder }) {
  const { status, loadOlder } = useOlderActivity();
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
  const renderItem = useCallback(
    ({ item, index }) => <FeedRow entry={item} isFirst={index === 0} isLast={item === oldest} />,
    [oldest],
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
        data={rows}
        renderItem={renderItem}
        // Keeps `renderItem` as it is, so that a new page redraws none of the rows before it.
        strictMode
        ListHeaderComponent={<HomeSummary onLayout={onHeaderLayout} onScrollTo={scrollTo} />}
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
        initialNumToRender={FIRST_ROWS}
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
  return <Home items={items} hasOlder={hasOlder} />;
}

const styles = StyleSheet.create({
  content: { ...cellStack, padding: spacing.lg },
  news: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
