import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { setFormError } from '@/utils/errorMessages';

/**
 * Returns the submit handler of `form`. It validates, calls `save`, and shows a rejection on the
 * form. A second press while one submit is in flight is ignored.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => Promise<unknown>,
): () => Promise<void> {
  const isInFlight = useRef(false);

  async function saveOrShowError(output: Output): Promise<void> {
    try {
      await save(output);
    } catch (error) {
      setFormError(form, error);
    }
  }

  return async () => {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    try {
      await form.handleSubmit(saveOrShowError)();
    } finally {
      isInFlight.current = false;
    }
  };
}
