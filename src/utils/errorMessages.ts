import { t } from 'i18next';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError, ConnectionError } from '@/api/errors';
import type { ErrorBody } from '@/api/types';
import type { errors } from '@/i18n/en/errors';
import { SessionEndedError } from '@/store/session';
import { showFailure } from '@/store/snackbar';

import { formatMoney } from './money';

export type ErrorKey = keyof typeof errors;

/** A failed submit whose `message` is already translated. It is shown at the field `fieldName`. */
export class SubmitError extends Error {
  override name = 'SubmitError';

  constructor(
    message: string,
    readonly fieldName = 'root',
  ) {
    super(message);
  }
}

/** Translates an error code. A parameter whose name ends in `_cents` is formatted as money. */
export function translateError(key: ErrorKey, params?: ErrorBody['params']): string {
  const values = Object.entries(params ?? {}).map(([name, value]) => [
    name,
    name.endsWith('_cents') ? formatMoney(Number(value)) : value,
  ]);
  return t(`errors.${key}`, {
    replace: Object.fromEntries(values),
    // A newer server may send a code that this version has no text for.
    defaultValue: t('errors.internal_error'),
  });
}

export function describeError(error: unknown): string {
  if (error instanceof SubmitError) {
    return error.message;
  }
  if (error instanceof ApiError) {
    return translateError(error.body.code, error.body.params);
  }
  return translateError(error instanceof ConnectionError ? 'no_connection' : 'internal_error');
}

export function showError(error: unknown): void {
  if (!(error instanceof SessionEndedError)) {
    showFailure(describeError(error));
  }
}

/** Reports a failed submit whose form is no longer on screen. */
export function showSubmitError(error: unknown): void {
  if (error instanceof ConnectionError) {
    showFailure(t('common.saveUnconfirmed'));
  } else if (!(error instanceof SessionEndedError)) {
    showFailure(t('common.notSaved', { reason: describeError(error) }));
  }
}

/** Shows a failed submit beside the fields that it names, or else as the form's root error. */
export function setFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  if (error instanceof SubmitError) {
    form.setError(
      error.fieldName as Path<Values>,
      { message: error.message },
      { shouldFocus: true },
    );
    return;
  }
  const fieldErrors = (error instanceof ApiError && error.body.field_errors) || [];
  const visibleErrors = fieldErrors.filter(({ field }) => field in form.getValues());

  visibleErrors.forEach(({ field, code, params }, index) =>
    form.setError(
      field as Path<Values>,
      { type: code, message: translateError(code, params) },
      { shouldFocus: index === 0 },
    ),
  );
  if (visibleErrors.length === 0) {
    const type = error instanceof ConnectionError ? 'no_connection' : 'server';
    form.setError('root', { type, message: describeError(error) });
  }
}
