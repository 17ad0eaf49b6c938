import {
  BanIcon,
  BotIcon,
  CheckIcon,
  MailIcon,
  MailOpenIcon,
  UserCheckIcon,
  UserIcon,
} from '../../components/icons';
import { i18n } from '../../i18n';

/**
 * Lists what the owner can do with `conversation`, as <ActionSheet> actions with a `name`.
 *
 * @param {ReturnType<typeof import('./hooks/useConversationActions').useConversationActions>} actions
 */
export function listMenuItems(conversation, actions) {
  const t = i18n.getFixedT(null, 'inbox', 'actions');
  const { unread, needsAttention, contact } = conversation;
  const isBotMode = conversation.mode === 'bot';
  const modeKey = isBotMode ? 'takeOver' : 'resumeBot';

  return [
    needsAttention && {
      name: 'done',
      label: t('done'),
      description: t('doneDescription'),
      icon: CheckIcon,
      onPress: () => actions.clearAttention(conversation),
    },
    {
      name: 'mode',
      label: t(modeKey),
      description: t(`${modeKey}Description`),
      icon: isBotMode ? UserIcon : BotIcon,
      onPress: () => actions.toggleMode(conversation),
    },
    {
      name: 'unread',
      label: t(unread ? 'markRead' : 'markUnread'),
      icon: unread ? MailOpenIcon : MailIcon,
      onPress: () => actions.toggleUnread(conversation),
    },
    {
      name: 'block',
      label: t(contact.blocked ? 'unblock' : 'block'),
      icon: contact.blocked ? UserCheckIcon : BanIcon,
      isDestructive: !contact.blocked,
      onPress: () => actions.toggleBlocked(conversation),
    },
  ].filter(Boolean);
}
