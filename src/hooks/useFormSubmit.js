import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { getErrorMessage, isApiError, isTemporaryError } from '../api/errors';

/** Puts each of the server's field errors on its field, and any other error on <FormError>. */
function applyServerError(form, error) {
  const details = isApiError(error) ? error.details : [];
  const fieldErrors = details.filter(({ field }) => field && form.getValues(field) !== undefined);

  fieldErrors.forEach(({ field, message }, index) => {
    form.setError(field, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  if (fieldErrors.length === 0) {
    Keyboard.dismiss();
    form.setError('root.server', {
      type: isTemporaryError(error) ? 'temporary' : 'server',
      message: getErrorMessage(error),
    });
  }
}

/**
 * Returns a handler that validates `form` and calls `submitValues`, at most one call at a time.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {(values: object) => Promise<void>} submitValues Must `unwrap()` its mutation, so that a
 *   refusal is thrown.
 */
export function useFormSubmit(form, submitValues) {
  const isSubmittingRef = useRef(false);

  async function submitValidValues(values) {
    try {
      await submitValues(values);
    } catch (error) {
      if (error instanceof Error) {
        console.error('submitValues threw an exception.', error);
      }
      applyServerError(form, error);
    }
  }

  return async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValidValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  };
}
