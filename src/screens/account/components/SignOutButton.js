import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, useConfirm } from '../../../components';
import { LogOutIcon } from '../../../components/icons';
import { useSignOut } from '../../../hooks';
import { selectOutboxEntries } from '../../../redux/outboxSlice';

export function SignOutButton() {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const { signOut, isSigningOut } = useSignOut();
  const unsentCount = useSelector((state) => selectOutboxEntries(state).length);

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t('signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Button
      variant="secondary"
      icon={LogOutIcon}
      label={t('signOut.label')}
      isLoading={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
