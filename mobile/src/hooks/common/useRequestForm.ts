import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { isUnreachable } from '@services/requestError';
import { showRequestError } from '@utils/formErrors';

/** A form that a schema checks and a request sends. A refusal shows beside the field it names. */
export function useRequestForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<Values>,
  send: (values: Parsed) => Promise<unknown>
) {
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema) as Resolver<Values, unknown, Parsed>,
    defaultValues,
  });
  const [canRetry, setCanRetry] = useState(false);
  const sending = useRef(false);

  const sendChecked = form.handleSubmit(values =>
    send(values).catch(error => {
      setCanRetry(isUnreachable(error));
      showRequestError(form, error);
    })
  );

  async function submit() {
    if (!sending.current) {
      sending.current = true;
      await sendChecked().finally(() => (sending.current = false));
    }
  }

  const { errors, isSubmitting } = form.formState;
  const failure = errors.root?.message;
  return {
    form,
    control: form.control,
    submit,
    busy: isSubmitting,
    /** Props for a `Banner`, when the request failed for a reason that no field shows. */
    failure: failure
      ? {
          kind: 'error' as const,
          message: failure,
          action: canRetry ? { label: 'Retry', onPress: submit } : undefined,
        }
      : null,
  };
}
