import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMember } from '../../../api/family';
import { useStatus } from '../../../api/status';
import { Txt } from '../../../components/content/Txt';
import { Button } from '../../../components/controls/Button';
import { QueryState } from '../../../components/feedback/QueryState';
import { FormFailure } from '../../../components/forms/FormFailure';
import { Screen } from '../../../components/layout/Screen';
import { ProfileFields } from '../../../components/members/ProfileFields';
import { useNewProfileForm } from '../../../components/members/useNewProfileForm';
import { newId } from '../../../device/ids';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { submitting } from '../../../utils/formErrors';

function NewMemberForm({ members }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  // After a lost reply the new member is already in the list.
  const taken = members.filter((member) => member.id !== id).map(({ color }) => color);
  const form = useNewProfileForm(taken);
  const { isDirty, isSubmitting } = form.formState;
  const leave = useDiscardGuard(isDirty);
  const save = submitting(form, (profile) => addMember({ id, ...profile }).then(() => leave()));
  return (
    <>
      <Txt tone="soft">{t('household.add.pitch')}</Txt>
      <ProfileFields control={form.control} taken={taken} />
      <FormFailure control={form.control} />
      <Button label={t('household.add.confirm')} busy={isSubmitting} onPress={save} />
    </>
  );
}

export function AddMember() {
  const { t } = useTranslation();
  return (
    <Screen title={t('household.add.title')}>
      <QueryState query={useStatus()}>{({ members }) => <NewMemberForm members={members} />}</QueryState>
    </Screen>
  );
}
