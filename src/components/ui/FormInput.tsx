import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { InputField, type InputFieldProps } from './InputField';

interface FormInputProps<Values extends FieldValues, Output> extends InputFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An `InputField` bound to a string value of a react-hook-form form. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormInputProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <InputField
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
