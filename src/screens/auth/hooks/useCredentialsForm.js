import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { useFormSubmit } from '../../../hooks';
import { sessionStarted } from '../../../redux/sessionSlice';

/** A form of `email` and `password` that starts the session returned by `requestSession`. */
export function useCredentialsForm(requestSession, defaultEmail = '') {
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { email: defaultEmail, password: '' } });

  const submitForm = useFormSubmit(form, async ({ email, password }) => {
    const session = await requestSession({ body: { email: email.trim(), password } }).unwrap();
    dispatch(sessionStarted(session));
  });

  return { form, submitForm };
}
