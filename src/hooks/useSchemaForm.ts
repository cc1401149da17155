import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

/**
 * Creates a form that `schema` validates. It starts with `draftValues` if given, and counts as
 * changed while its values differ from `savedValues`.
 */
export function useSchemaForm<Values extends FieldValues, Input>(
  schema: z.ZodType<Input, Values>,
  savedValues: NoInfer<Values>,
  draftValues?: NoInfer<Values>,
): UseFormReturn<Values, unknown, Input> {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: savedValues as DefaultValues<Values>,
  });
  const { reset } = form;

  useEffect(() => {
    if (draftValues) {
      reset(draftValues, { keepDefaultValues: true });
    }
  }, [draftValues, reset]);

  return form;
}
