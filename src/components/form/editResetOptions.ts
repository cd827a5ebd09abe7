import type { KeepStateOptions } from 'react-hook-form';

/**
 * The `resetOptions` of a form whose `values` come from a query. The form may open on a cached
 * record; a newer one replaces only the fields that the user has not changed.
 */
export const editResetOptions: KeepStateOptions = {
  keepDirtyValues: true,
  keepErrors: true,
  keepIsSubmitted: true,
};
