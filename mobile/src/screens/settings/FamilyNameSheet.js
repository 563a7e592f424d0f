import { createFamilySchema } from '@family/rules/accounts/familySchemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateFamily } from '../../api/family';
import { Button } from '../../components/controls/Button';
import { FormFailure } from '../../components/forms/FormFailure';
import { FormField } from '../../components/forms/FormField';
import { Sheet } from '../../components/layout/Sheet';
import { submitting } from '../../utils/formErrors';

const nameSchema = createFamilySchema.pick(['name']);

export function FamilyNameSheet({ name, onClose }) {
  const { t } = useTranslation();
  const update = useUpdateFamily();
  const form = useForm({ resolver: yupResolver(nameSchema), defaultValues: { name } });
  const save = submitting(form, (fields) => update.mutateAsync(fields).then(onClose));
  return (
    <Sheet open title={t('settings.family.rename')} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label={t('settings.family.name')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <FormFailure control={form.control} />
      <Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={save} />
    </Sheet>
  );
}
