import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetAddressBookQuery } from '../../../api/generated/endpoints';
import {
  ActionSheet,
  ErrorBanner,
  Row,
  RowGroup,
  Spinner,
  Switch,
  Text,
} from '../../../components';
import { RefreshCwIcon, TrashIcon, UsersIcon } from '../../../components/icons';
import { spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/dates';
import { useAddressBookActions } from '../hooks/useAddressBookActions';

function AddressBookRow({ addressBook: { numberCount, uploadedAt } }) {
  const { t } = useTranslation('contacts', { keyPrefix: 'addressBook' });
  const { isPending, confirmUpload, clearUpload } = useAddressBookActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const rowProps =
    numberCount > 0
      ? {
          title: t('title'),
          subtitle: t('summary', { count: numberCount, time: formatRelativeTime(uploadedAt) }),
          onPress: () => setIsMenuOpen(true),
        }
      : { title: t('add'), subtitle: t('addHint'), onPress: confirmUpload };

  return (
    <>
      <Row
        icon={UsersIcon}
        disabled={isPending}
        trailing={isPending ? <Spinner /> : undefined}
        {...rowProps}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('title')}
        actions={[
          {
            label: t('update'),
            description: t('updateHint'),
            icon: RefreshCwIcon,
            onPress: confirmUpload,
          },
          {
            label: t('clear'),
            description: t('clearHint'),
            icon: TrashIcon,
            isDestructive: true,
            onPress: clearUpload,
          },
        ]}
      />
    </>
  );
}

/** Edits the form's `skipSavedContacts`, and offers the address book upload that it relies on. */
export function SavedContactsSettings({ control }) {
  const { t } = useTranslation('contacts', { keyPrefix: 'addressBook' });
  const { data: addressBook, error, refetch } = useGetAddressBookQuery();
  const {
    field: { value: skipsSavedContacts, onChange },
  } = useController({ control, name: 'skipSavedContacts' });

  return (
    <View style={styles.container}>
      <RowGroup>
        <Row
          title={t('replyToSaved')}
          subtitle={t('replyToSavedHint')}
          trailing={
            <Switch
              label={t('replyToSaved')}
              value={!skipsSavedContacts}
              onValueChange={(repliesToSaved) => onChange(!repliesToSaved)}
            />
          }
        />
        {addressBook && (skipsSavedContacts || addressBook.numberCount > 0) && (
          <AddressBookRow addressBook={addressBook} />
        )}
      </RowGroup>
      {skipsSavedContacts && !addressBook && error && (
        <ErrorBanner error={error} onRetry={refetch} />
      )}
      {skipsSavedContacts && (
        <Text variant="secondary" color="textSecondary">
          {t('note')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
