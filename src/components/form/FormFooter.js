import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { FormError } from './FormError';

/** A form's general error and its submit button. Further props go to the <Button>. */
export function FormFooter({ control, onSubmit, ...buttonProps }) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control });

  return (
    <>
      <FormError control={control} onRetry={onSubmit} />
      <Button
        label={t('actions.save')}
        isLoading={isSubmitting}
        onPress={onSubmit}
        {...buttonProps}
      />
    </>
  );
}
