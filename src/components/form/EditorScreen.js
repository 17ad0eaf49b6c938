import { useFormState } from 'react-hook-form';

import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { FormFooter } from './FormFooter';

/**
 * A form's screen, with its submit button in the footer. Further props go to that button.
 *
 * @param {{ requiresChanges?: boolean }} props Disables the button until a value has changed.
 */
export function EditorScreen({
  title,
  headerAction,
  form: { control },
  requiresChanges = false,
  children,
  ...footerProps
}) {
  const { isDirty } = useFormState({ control });

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} action={headerAction} />}
      footer={
        <FormFooter control={control} disabled={requiresChanges && !isDirty} {...footerProps} />
      }
    >
      {children}
    </ScrollScreen>
  );
}
