import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../../api/fieldRules';
import {
  EmptyState,
  FormField,
  IconButton,
  Row,
  RowGroup,
  SearchSheet,
  TextField,
} from '../../../components';
import { UsersIcon, XIcon } from '../../../components/icons';
import { contactPages } from '../../../services/cache/contacts';
import { getChannelName, getContactName } from '../../../utils/labels';
import { CustomerAvatar } from './CustomerCard';

export const DEFAULT_CUSTOMER_VALUES = { contact: null, customerName: '' };

/** Converts the values of <CustomerField> to the fields of a request body. */
export function buildCustomerBody({ contact, customerName }) {
  return contact ? { contactId: contact.id } : { customerName };
}

/** Marketplaces forbid messages about orders and appointments, and a walk-in has no chat. */
export function canReceiveNotices(contact) {
  return contact !== null && contact.channel.kind !== 'marketplace';
}

function getContactRowProps(contact) {
  const record = { contact, channel: contact.channel };
  return {
    leading: <CustomerAvatar record={record} />,
    title: getContactName(record),
    subtitle: [getChannelName(contact.channel), contact.phone].filter(Boolean).join(' · '),
  };
}

/** Takes either a `contact` or the `customerName` of a walk-in. */
export function CustomerField({ control }) {
  const { t } = useTranslation('payments');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    field: { value: contact, onChange },
  } = useController({ control, name: 'contact' });

  return (
    <>
      {contact ? (
        <FormField
          label={t('customer.label')}
          hint={t(canReceiveNotices(contact) ? 'customer.contactHint' : 'customer.marketplaceHint')}
        >
          <RowGroup>
            <Row
              {...getContactRowProps(contact)}
              trailing={
                <IconButton
                  icon={XIcon}
                  label={t('customer.remove')}
                  onPress={() => onChange(null)}
                />
              }
            />
          </RowGroup>
        </FormField>
      ) : (
        <TextField
          control={control}
          name="customerName"
          rules={getFieldRules('createOrder', 'customerName', { required: t('customer.required') })}
          label={t('customer.label')}
          placeholder={t('customer.placeholder')}
          hint={t('customer.walkInHint')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          trailing={
            <IconButton
              variant="plain"
              icon={UsersIcon}
              iconSize={20}
              color="accent"
              label={t('customer.choose')}
              onPress={() => setIsSheetOpen(true)}
            />
          }
        />
      )}
      <SearchSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('customer.choose')}
        endpoint={contactPages}
        getRowProps={getContactRowProps}
        onSelect={onChange}
        emptyState={
          <EmptyState
            icon={UsersIcon}
            title={t('customer.emptyTitle')}
            message={t('customer.emptyMessage')}
          />
        }
      />
    </>
  );
}
