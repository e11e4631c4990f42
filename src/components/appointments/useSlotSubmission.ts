import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage, hasErrorCode } from '../../api';

/** The selected slot and the request that takes it. A slot that the server refuses is deselected. */
export function useSlotSubmission(submitSlot: (start: string) => Promise<void>) {
  const [chosenStart, setChosenStart] = useState<string | null>(null);
  const submission = useMutation({ mutationFn: submitSlot });
  const start = hasErrorCode(submission.error, 'slot_taken', 'slot_invalid') ? null : chosenStart;

  function selectStart(nextStart: string) {
    if (!submission.isPending) {
      submission.reset();
      setChosenStart(nextStart);
    }
  }

  return {
    start,
    selectStart,
    submit: () => start && submission.mutate(start),
    isSubmitting: submission.isPending,
    errorMessage: submission.error ? getErrorMessage(submission.error) : undefined,
  };
}
