import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ListFooter, Skeleton, SkeletonGroup, Text } from '../../../components';
import { useDateFormatter, useSheet } from '../../../hooks';
import { radii, spacing } from '../../../theme';
import { AUTOSCROLL_THRESHOLD, useScrollToNewest } from '../hooks/useScrollToNewest';
import { getInitialRowIndex } from '../messageRows';
import { AudioPlaybackProvider } from './AudioPlayback';
import { ChatScrollView } from './ChatScrollView';
import { JumpButton } from './JumpButton';
import { MessageItem } from './MessageItem';
import { ReplyTraceSheet } from './ReplyTraceSheet';

const SKELETON_BUBBLES = [
  { width: '55%', height: 42, alignSelf: 'flex-start' },
  { width: '72%', height: 86, alignSelf: 'flex-end' },
  { width: '40%', height: 42, alignSelf: 'flex-start' },
  { width: '64%', height: 64, alignSelf: 'flex-end' },
];

const getRowKey = (row) => row.key;
const getRowType = (row) => row.message.type;

function DayLabel({ row }) {
  const { formatDayLabel } = useDateFormatter();

  return (
    <Text role="heading" variant="pill" color="textSecondary" align="center" style={styles.day}>
      {formatDayLabel(row.message.sentAt)}
    </Text>
  );
}

/** Outside the rows, so that loading older messages changes the height of no visible row. */
function DaySeparator({ trailingItem }) {
  return trailingItem.startsDay && <DayLabel row={trailingItem} />;
}

function NewerPageFooter({ history }) {
  const list = {
    hasNextPage: history.hasPreviousPage,
    isFetchingNextPage: history.isFetchingPreviousPage,
    nextPageError: history.previousPageError,
    retryNextPage: history.retryPreviousPage,
  };
  return <ListFooter list={list} />;
}

/**
 * @param {object} props
 * @param {import('../messageRows').MessageRow[]} props.rows At least one, oldest first.
 * @param {object} props.history The result of useMessageHistory.
 * @param {string} [props.highlightedMessageId] The message at which the list opens.
 */
export function MessageList({
  rows,
  history,
  channelName,
  highlightedMessageId,
  onLoadNewestPage,
}) {
  const dateFormatter = useDateFormatter();
  const isMotionReduced = useReducedMotion();
  const traceSheet = useSheet();
  const listRef = useRef(null);
  const hasNewerPage = history.hasPreviousPage;
  const scroll = useScrollToNewest(listRef, rows, hasNewerPage);
  const hasSeveralPages = Boolean(history.pages?.[0].nextCursor);

  const renderItem = ({ item, index }) => (
    <>
      {/* A short chat's rows are at the bottom of the screen, far from the list's header. */}
      {index === 0 && !hasSeveralPages && <DayLabel row={item} />}
      <MessageItem
        message={item.message}
        isHighlighted={item.message.id === highlightedMessageId}
        endsGroup={item.endsGroup}
        trace={item.trace}
        channelName={channelName}
        dateFormatter={dateFormatter}
        onShowTrace={traceSheet.openSheet}
      />
    </>
  );

  return (
    <AudioPlaybackProvider>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderItem}
        renderScrollComponent={ChatScrollView}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewerPage ? undefined : AUTOSCROLL_THRESHOLD,
          animateAutoScrollToBottom: !isMotionReduced,
        }}
        initialScrollIndex={getInitialRowIndex(rows, highlightedMessageId)}
        onStartReached={history.loadNextPage}
        onStartReachedThreshold={0.5}
        onEndReached={history.loadPreviousPage}
        onEndReachedThreshold={0.5}
        onScroll={scroll.handleScroll}
        onLayout={highlightedMessageId ? undefined : scroll.handleLayout}
        ItemSeparatorComponent={DaySeparator}
        ListHeaderComponent={
          <View style={[styles.header, hasSeveralPages && styles.pagingHeader]}>
            <ListFooter list={history} />
            {hasSeveralPages && !history.hasNextPage && <DayLabel row={rows[0]} />}
          </View>
        }
        ListFooterComponent={<NewerPageFooter history={history} />}
      />
      {(hasNewerPage || scroll.isScrolledAway) && (
        <JumpButton
          newMessageCount={scroll.newMessageCount}
          onPress={hasNewerPage ? onLoadNewestPage : scroll.scrollToNewest}
        />
      )}
      <ReplyTraceSheet
        trace={traceSheet.value}
        isOpen={traceSheet.isOpen}
        onClose={traceSheet.closeSheet}
      />
    </AudioPlaybackProvider>
  );
}

export function MessageListSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {SKELETON_BUBBLES.map(({ alignSelf, ...size }, index) => (
        <Skeleton key={index} radius={radii.bubble} style={{ alignSelf }} {...size} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.md },
  header: { justifyContent: 'flex-end', paddingTop: spacing.md },
  // Keeps its height after the last page has loaded, so that the messages do not move.
  pagingHeader: { minHeight: 60 },
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.lg, padding: spacing.gutter },
});
