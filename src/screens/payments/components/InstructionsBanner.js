import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetBusinessQuery } from '../../../api/generated/endpoints';
import { Banner } from '../../../components';

/** Asks for payment instructions while the business has none. */
export function InstructionsBanner({ style }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { data: business } = useGetBusinessQuery();

  if (!business || business.paymentInstructions) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t('missingInstructions.banner')}
      actionLabel={t('common:actions.add')}
      onAction={() => navigation.navigate('PaymentSettings')}
      style={style}
    />
  );
}
