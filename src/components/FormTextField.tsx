import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'errorMessage' | 'onChangeText'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Called after the form has the new value. */
  onValueChanged?: () => void;
}

/** A TextField bound to a form. A field that is still empty and unedited shows no error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onValueChanged,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const isErrorVisible = fieldState.isDirty || field.value !== '';
  return (
    <TextField
      {...textFieldProps}
      value={field.value}
      onChangeText={(text) => {
        field.onChange(text);
        onValueChanged?.();
      }}
      errorMessage={isErrorVisible ? fieldState.error?.message : undefined}
    />
  );
}
