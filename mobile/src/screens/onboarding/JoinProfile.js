import { useTranslation } from 'react-i18next';
import { joinFamily } from '../../api/family';
import { Button } from '../../components/controls/Button';
import { Pane } from '../../components/layout/Pane';
import { FormFailure } from '../../components/forms/FormFailure';
import { IconButton } from '../../components/controls/IconButton';
import { IconTile } from '../../components/content/IconTile';
import { Column, Inline } from '../../components/layout/Layout';
import { ProfileFields } from '../../components/members/ProfileFields';
import { useNewProfileForm } from '../../components/members/useNewProfileForm';
import { Screen } from '../../components/layout/Screen';
import { Txt } from '../../components/content/Txt';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { space } from '../../theme';
import { submitting } from '../../utils/formErrors';

/** The second half of joining, once the code has found a family. */
export function JoinProfile({ invite, preview, onOtherCode }) {
  const { t } = useTranslation();
  const { name, takenColors } = preview.data;
  const form = useNewProfileForm(takenColors);
  const { isDirty, isSubmitting } = form.formState;
  useDiscardGuard(isDirty);

  const submit = submitting(form, (profile) =>
    joinFamily(profile, invite).catch((error) => {
      if (error.code === 'color_taken') preview.refetch();
      throw error;
    }),
  );

  return (
    <Screen
      title={t('onboarding.choose.join')}
      footer={
        <>
          <FormFailure control={form.control} />
          <Button label={t('onboarding.join.action')} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Pane>
        <Inline $gap={space.medium}>
          <IconTile icon="home" size={44} />
          <Column $grow $gap={0}>
            <Txt variant="label" tone="soft">
              {t('onboarding.join.joining')}
            </Txt>
            <Txt variant="heading">{name}</Txt>
          </Column>
          <IconButton plain icon="close" tone="soft" label={t('onboarding.join.otherCode')} onPress={onOtherCode} />
        </Inline>
      </Pane>
      <ProfileFields control={form.control} taken={takenColors} />
    </Screen>
  );
}
