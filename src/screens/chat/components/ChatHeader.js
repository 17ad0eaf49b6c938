import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  ContactAvatar,
  IconButton,
  ScreenHeader,
  Text,
  Touchable,
} from '../../../components';
import { EllipsisVerticalIcon, NotebookPenIcon } from '../../../components/icons';
import { useSheet } from '../../../hooks';
import { colors, COMPACT_FONT_SCALE_LIMIT, sizes, spacing } from '../../../theme';
import { getContactName } from '../../../utils/labels';
import { listMenuItems } from '../../inbox/conversationMenu';
import { useConversationActions } from '../../inbox/hooks/useConversationActions';
import { getSkipReason } from '../replyStatus';

const STATUS_COLORS = {
  bot: 'accent',
  contact_blocked: 'danger',
  channel_unavailable: 'danger',
  auto_responder: 'warning',
};
const LINE_PROPS = {
  align: 'left',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
};

export function ChatHeader({ conversation }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const actions = useConversationActions();
  const menu = useSheet();
  const name = getContactName(conversation);
  const status = getSkipReason(conversation) ?? 'bot';

  // An open chat would be marked as read again at once.
  function leaveAndToggleUnread() {
    navigation.goBack();
    actions.toggleUnread(conversation);
  }

  const menuActions = { ...actions, toggleUnread: leaveAndToggleUnread };
  const contactItem = {
    label: t('contacts:page.view'),
    description: t('contacts:moreHint'),
    icon: NotebookPenIcon,
    onPress: () =>
      navigation.navigate('Contact', { contactId: conversation.contactId }, { pop: true }),
  };

  return (
    <ScreenHeader
      style={styles.header}
      action={
        <IconButton
          variant="plain"
          icon={EllipsisVerticalIcon}
          label={t('common:actions.moreOptions')}
          onPress={() => menu.openSheet(conversation)}
        />
      }
    >
      <Touchable
        accessibilityHint={contactItem.label}
        onPress={contactItem.onPress}
        style={styles.contact}
      >
        <ContactAvatar conversation={conversation} size={40} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading" {...LINE_PROPS}>
            {name}
          </Text>
          <Text
            variant="secondaryStrong"
            color={STATUS_COLORS[status] ?? 'textSecondary'}
            {...LINE_PROPS}
          >
            {t(`header.${status}`)}
          </Text>
        </View>
      </Touchable>
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.closeSheet}
        title={name}
        actions={menu.value ? [contactItem, ...listMenuItems(menu.value, menuActions)] : []}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  contact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
});
