import { useGetSetupQuery } from '../../../api/generated/endpoints';

function buildProgress({ subjects, hasAnswered, hasChannel, hasPaymentInstructions, dismissed }) {
  const steps = [
    { name: 'training', isDone: subjects.length > 0 || hasAnswered },
    { name: 'preview', isDone: hasAnswered },
    { name: 'channel', isDone: hasChannel },
    { name: 'payment', isDone: hasPaymentInstructions },
  ];
  // Undefined once every step is done.
  const nextStepName = steps.find((step) => !step.isDone)?.name;
  return {
    steps,
    subjects,
    nextStepName,
    doneCount: steps.filter((step) => step.isDone).length,
    isComplete: !nextStepName,
    isActive: Boolean(nextStepName) && !dismissed,
  };
}

/** Returns a query result whose `currentData` is the checklist's progress. */
export function useSetupProgress(queryOptions) {
  const { data, error, refetch } = useGetSetupQuery(undefined, queryOptions);
  return { currentData: data && buildProgress(data), error, refetch };
}
