import { FlashList } from '@shopify/flash-list';
import { useContext, useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { ScreenLayoutContext } from './contexts';
import { Divider } from './Card';
import { PullToRefresh } from './PullToRefresh';
import { SectionHeader } from './SectionHeader';

const LAYOUT_INSIDE_LIST = { needsMargin: false, bottomPadding: 0 };

function getItemId(item) {
  return item.id;
}

/** Pairs each item with its position in its section: a run of items with the same title. */
function createRows(items, getSectionTitle) {
  const titles = items.map((item) => getSectionTitle?.(item));
  return items.map((item, index) => ({
    item,
    sectionTitle: titles[index],
    isFirst: index === 0 || titles[index] !== titles[index - 1],
    isLast: index === items.length - 1 || titles[index] !== titles[index + 1],
  }));
}

/**
 * FlashList throws when a layout event reaches the handler of an index that no longer exists, which
 * happens if the list shrinks while the event is queued. This cell calls only its current handler.
 */
function Cell({ ref, onLayout, style, children }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View ref={ref} onLayout={(event) => onLayoutRef.current?.(event)} style={style}>
      {children}
    </View>
  );
}

function JoinedRow({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.joinedRow,
        isFirst ? styles.firstRow : styles.overlappedRow,
        isLast ? styles.lastRow : styles.overlappingRow,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primaryDark} />;
  }
  if (query.isFetchNextPageError) {
    return <Button label={t('common.retry')} variant="text" onPress={query.fetchNextPage} />;
  }
  return null;
}

/** A virtualised list. A `query` gives it pull to refresh and, if it is infinite, paging. */
export function List({
  items,
  renderItem,
  getKey = getItemId,
  getSectionTitle,
  isJoined = true,
  header,
  footer,
  empty,
  query,
  onRefresh = query?.refetch,
  ...listProps
}) {
  const styles = useStyles();
  const { bottomPadding } = useContext(ScreenLayoutContext);
  const listRef = useRef(null);
  const isEmpty = items.length === 0;

  // Rows measure 0 points while their screen is hidden. Once the list is empty, FlashList would
  // estimate new rows from those measurements and render none of them.
  useEffect(() => {
    if (isEmpty) listRef.current.clearLayoutCacheOnUpdate();
  }, [isEmpty]);

  function fetchNextPage() {
    // By default fetchNextPage cancels a refetch in progress, which would lose its new rows.
    if (query?.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  function renderRow({ item: { item, sectionTitle, isFirst, isLast } }) {
    // FlashList recycles cells; the key keeps one item's local state from reaching another item.
    const key = getKey(item);
    return (
      <View style={(isLast || !isJoined) && styles.spaced}>
        {isFirst && sectionTitle ? (
          <SectionHeader title={sectionTitle} style={styles.spaced} />
        ) : null}
        {isJoined ? (
          <JoinedRow key={key} isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </JoinedRow>
        ) : (
          <View key={key}>{renderItem(item)}</View>
        )}
      </View>
    );
  }

  return (
    <ScreenLayoutContext value={LAYOUT_INSIDE_LIST}>
      <FlashList
        ref={listRef}
        data={createRows(items, getSectionTitle)}
        keyExtractor={(row) => String(getKey(row.item))}
        renderItem={renderRow}
        CellRendererComponent={Cell}
        ListHeaderComponent={
          header ? <View style={[styles.stack, styles.spaced]}>{header}</View> : null
        }
        ListEmptyComponent={empty ? <View style={styles.expanded}>{empty}</View> : null}
        ListFooterComponent={
          <View style={styles.stack}>
            {query && <NextPageStatus query={query} />}
            {footer}
          </View>
        }
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        onEndReached={fetchNextPage}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.content,
          isEmpty && styles.expanded,
          { paddingBottom: bottomPadding },
        ]}
        {...listProps}
      />
    </ScreenLayoutContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.screen },
  expanded: { flexGrow: 1 },
  stack: { gap: spacing.md },
  spaced: { paddingBottom: spacing.md },
  joinedRow: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  // Cells have fractional heights, which would leave a hairline of background between them.
  overlappingRow: { paddingBottom: 1, marginBottom: -1 },
  // A recycled cell can be drawn above the next one, whose divider must be clear of the overlap.
  overlappedRow: { paddingTop: 1 },
  firstRow: { paddingTop: 2, borderTopStartRadius: radii.lg, borderTopEndRadius: radii.lg },
  lastRow: { paddingBottom: 2, borderBottomStartRadius: radii.lg, borderBottomEndRadius: radii.lg },
}));
