import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { setFormError, showSubmitError } from '@/utils/errorMessages';

/**
 * Returns the submit handler of `form`. It validates, calls `save`, and shows a rejection on the
 * form, or in a snackbar once the form is closed. A press while a submit is in flight is ignored.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => Promise<unknown>,
): () => Promise<void> {
  const isInFlight = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function saveOrShowError(output: Output): Promise<void> {
    try {
      await save(output);
    } catch (error) {
      if (isMounted.current) {
        setFormError(form, error);
      } else {
        showSubmitError(error);
      }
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
