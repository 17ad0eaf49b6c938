import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, PagedList } from '../../../components';
import { useDateFormatter, useSheet } from '../../../hooks';
import { playImpactHaptic } from '../../../services/device/haptics';
import { colors, sizes, spacing } from '../../../theme';
import { isDeepEqual } from '../../../utils/equality';
import { getContactName } from '../../../utils/labels';
import { listMenuItems } from '../conversationMenu';
import { useConversationActions } from '../hooks/useConversationActions';
import { ConversationRow, ConversationRowsSkeleton } from './ConversationRow';
import { SwipeActions } from './SwipeActions';

const LEFT_SWIPE_TONES = { unread: 'accent' };
const RIGHT_SWIPE_TONES = { done: 'success', mode: 'neutral' };

function selectSwipeActions(menuItems, tonesByName) {
  return menuItems
    .filter(({ name }) => name in tonesByName)
    .map((item) => ({ ...item, tone: tonesByName[item.name] }));
}

function Divider() {
  return <View style={styles.divider} />;
}

/** Memoized, and given only stable props, so that an event renders one row. */
const ConversationItem = memo(function ConversationItem({
  conversation,
  timeLabel,
  actions,
  isLastSwiped,
  onSwipeStart,
  onScrollEnabledChange,
  onOpenMenu,
}) {
  const navigation = useNavigation();
  const menuItems = listMenuItems(conversation, actions);

  function openMenu() {
    playImpactHaptic();
    onOpenMenu(conversation);
  }

  return (
    <SwipeActions
      leftActions={selectSwipeActions(menuItems, LEFT_SWIPE_TONES)}
      rightActions={selectSwipeActions(menuItems, RIGHT_SWIPE_TONES)}
      isLastSwiped={isLastSwiped}
      onSwipeStart={() => onSwipeStart(conversation.id)}
      onScrollEnabledChange={onScrollEnabledChange}
    >
      <ConversationRow
        conversation={conversation}
        timeLabel={timeLabel}
        onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
        onLongPress={openMenu}
        accessibilityActions={menuItems.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          menuItems.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
      />
    </SwipeActions>
  );
}, isDeepEqual);

export function ConversationList({ list, onRefresh }) {
  const { formatListTime } = useDateFormatter();
  const actions = useConversationActions();
  const menu = useSheet();
  const [lastSwipedId, setLastSwipedId] = useState(null);
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const renderItem = ({ item }) => (
    <ConversationItem
      conversation={item}
      timeLabel={formatListTime(item.lastMessageAt)}
      actions={actions}
      isLastSwiped={item.id === lastSwipedId}
      onSwipeStart={setLastSwipedId}
      onScrollEnabledChange={setIsScrollEnabled}
      onOpenMenu={menu.openSheet}
    />
  );

  return (
    <>
      <PagedList
        ref={listRef}
        list={list}
        renderItem={renderItem}
        skeleton={<ConversationRowsSkeleton />}
        onRefresh={onRefresh}
        scrollEnabled={isScrollEnabled}
        onScrollBeginDrag={() => setLastSwipedId(null)}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.closeSheet}
        title={menu.value && getContactName(menu.value)}
        actions={menu.value ? listMenuItems(menu.value, actions) : []}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingBottom: sizes.scrollEndPadding },
  divider: { height: 1, marginHorizontal: spacing.gutter, backgroundColor: colors.divider },
});
