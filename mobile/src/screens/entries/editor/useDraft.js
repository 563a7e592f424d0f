import { RULE_FIELDS } from '@family/rules/entries/fieldSets';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

/** The form's values, its errors, and `change`, which sets several fields at once and checks the times and the rule again. */
export function useDraft() {
  const { control, getValues, setValue, trigger } = useFormContext();
  const { errors } = useFormState({ control });
  const draft = useWatch({ control });

  function change(fields) {
    for (const [name, value] of Object.entries(fields)) setValue(name, value);
    trigger(['start', 'end', 'due', ...RULE_FIELDS]);
  }
  return { draft, errors, change, getValues };
}
