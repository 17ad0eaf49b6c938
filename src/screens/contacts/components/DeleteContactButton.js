import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { isTemporaryError } from '../../../api/errors';
import { useDeleteContactMutation } from '../../../api/generated/endpoints';
import { Button, useConfirm, useSnackbar } from '../../../components';
import { TrashIcon } from '../../../components/icons';
import { evictContact } from '../../../services/cache/contacts';
import { getContactName } from '../../../utils/labels';

/** Returns the navigation action that closes the contact's page and any of its chats. */
function closeContactScreens({ id, conversationIds }) {
  return (state) => {
    const routes = state.routes.filter(
      ({ params }) => params?.contactId !== id && !conversationIds.includes(params?.conversationId),
    );
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}

export function DeleteContactButton({ contact }) {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showSnackbar, showError } = useSnackbar();
  const [requestDeletion, { isLoading }] = useDeleteContactMutation();

  async function deleteContact() {
    const { error } = await requestDeletion({ contactId: contact.id });
    if (error && error.status !== 404) {
      showError(error, { onRetry: isTemporaryError(error) ? deleteContact : undefined });
      return;
    }
    const deletion = { id: contact.id, conversationIds: [contact.conversationId].filter(Boolean) };
    navigation.dispatch(closeContactScreens(deletion));
    dispatch(evictContact(deletion));
    showSnackbar(t('deletion.result'));
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.title', { name: getContactName({ contact, channel: contact.channel }) }),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteContact();
    }
  }

  return (
    <Button
      variant="danger"
      icon={TrashIcon}
      label={t('deletion.action')}
      isLoading={isLoading}
      onPress={confirmDeletion}
    />
  );
}
