import { createElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { PullToRefresh } from '../device/PullToRefresh';
import { useAction } from '../hooks/useAction';
import { useLayout } from '../hooks/useLayout';
import { sync } from '../offline/sync.js';
import { space, useColors } from '../theme';
import { Stack } from './Layout';
import { Awaiting } from './States';

const styles = StyleSheet.create({
  content: { padding: space.md, paddingTop: space.xs, paddingBottom: space.xl },
  cell: { padding: space.xs },
  tools: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
});

const idOf = (item) => item.id;

/** Keys for cards that hold no state: a search then rewrites the cards in view, which is far quicker than replacing them. */
export const byPlace = (_item, index) => String(index);

/** The search box and chips that stay put above a list. */
export const ListTools = (props) => <Stack gap="sm" style={styles.tools} {...props} />;

/**
 * Cards that use the width, with pull-to-refresh. Each item is drawn as `<Card item={item} {...cardProps} />`.
 * Give `items`, or `pages` for a list that the server answers for. `single` keeps one column.
 * The list returns to its top when anything in `startsOver` changes.
 */
export function List({
  pages,
  items = pages?.items,
  Card,
  cardProps,
  keyOf = idOf,
  empty,
  head,
  tail,
  single,
  startsOver,
  ref,
  ...props
}) {
  const dispatch = useDispatch();
  const { columnsOf } = useLayout();
  const columns = single ? 1 : columnsOf(340);
  const pull = useAction(() => Promise.all([dispatch(sync()), pages?.retry()]));
  const cell = useMemo(() => [styles.cell, { width: `${100 / columns}%` }], [columns]);
  const renderItem = useCallback(
    ({ item }) => <View style={cell}>{createElement(Card, { item, ...cardProps })}</View>,
    [Card, cardProps, cell],
  );
  const ownRef = useRef();
  const list = ref ?? ownRef;
  const view = JSON.stringify(startsOver);
  useEffect(() => list.current.scrollToOffset({ offset: 0, animated: false }), [list, view]);
  // At its top the list draws little more than what shows, so that each key of a search has little to redraw.
  const [scrolled, setScrolled] = useState(false);
  // The end is reported once, perhaps while a page is on its way or after one that added nothing new.
  const endSeenAt = useRef(null);
  const extent = `${view} ${items?.length}`;
  function pageOn() {
    if (endSeenAt.current === extent && pages?.items) pages.more();
  }
  function seeEnd() {
    endSeenAt.current = extent;
    pageOn();
  }
  useEffect(pageOn);
  const waiting = pages && (!pages.items || pages.hasMore || pages.problem);

  return (
    <FlatList
      key={columns}
      ref={list}
      data={items}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={renderItem}
      strictMode
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={scrolled ? 5 : 1.2}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <PullToRefresh refreshing={pull.busy} onRefresh={pull.run} tintColor={useColors().muted} />
      }
      onEndReached={seeEnd}
      onEndReachedThreshold={1}
      // Android closes the sheet of a card that it clips, as when the keyboard shortens the list.
      removeClippedSubviews={false}
      ListHeaderComponent={head ? <Stack style={styles.cell}>{head}</Stack> : null}
      ListEmptyComponent={waiting ? null : empty}
      ListFooterComponent={
        tail || waiting ? <Stack style={styles.cell}>{tail || <Awaiting {...pages} />}</Stack> : null
      }
      {...props}
    />
  );
}
