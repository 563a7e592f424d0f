import { useFormState } from 'react-hook-form';
import { Banner } from '../feedback/Banner';

/** Why a form's save failed, when no one field is to blame. See `submitting`. */
export function FormFailure({ control }) {
  const { errors } = useFormState({ control });
  return errors.root ? <Banner tone="danger" message={errors.root.message} /> : null;
}
