import { useController } from 'react-hook-form';
import { LabelledInput } from './LabelledInput';

/** A LabelledInput bound to `name` in a react-hook-form `control`. */
export function FormField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <LabelledInput
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}
