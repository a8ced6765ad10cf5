import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { describeError, RequestError } from '@services/requestError';

/** Puts a refusal beside the fields that it names, and any other failure in `errors.root`. */
export function showRequestError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown
): void {
  const details = error instanceof RequestError ? error.details : [];
  const named = details.filter(({ field }) => field in form.getValues());
  for (const { field, message } of named) {
    form.setError(field as FieldPath<Values>, { message });
  }
  if (named.length === 0) {
    form.setError('root', { message: describeError(error) });
  }
}
