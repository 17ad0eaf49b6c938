import { useForm } from 'react-hook-form';

/** A form for a record's `values`. A refetch updates only the fields that have not been edited. */
export function useRecordForm(values) {
  return useForm({
    values,
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
  });
}
