import { useController } from 'react-hook-form';
import { Field } from './Field';

/** A Field bound to `name` in a react-hook-form `control`. */
export function FormField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field ref={ref} value={value ?? ''} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...props} />
  );
}
