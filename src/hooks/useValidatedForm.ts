import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';

/** A form whose `errors` are always current: `schema` checks the initial values and each change. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: valibotResolver(schema),
    defaultValues,
    mode: 'onChange',
  });

  const { trigger } = form;
  useEffect(() => {
    void trigger();
  }, [trigger]);

  return form;
}
