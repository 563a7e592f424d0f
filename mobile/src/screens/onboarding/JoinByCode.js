import { inviteSchema } from '@family/rules/accounts/familySchemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFamilyPreview } from '../../api/family';
import { Button } from '../../components/controls/Button';
import { LabelledInput } from '../../components/forms/LabelledInput';
import { Screen } from '../../components/layout/Screen';
import { font } from '../../theme';
import { JoinProfile } from './JoinProfile';

const CODE_STYLE = { fontFamily: font.extrabold, fontSize: 28, letterSpacing: 8, textAlign: 'center', minHeight: 72 };

export function JoinByCode({ navigation, route }) {
  const { t } = useTranslation();
  const code = route.params?.code;
  const preview = useFamilyPreview(code);
  const form = useForm({ resolver: yupResolver(inviteSchema), values: { inviteCode: code ?? '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'inviteCode' });

  // Wrong guesses are limited, so a code is looked up only when asked for, not as it is typed.
  const submit = form.handleSubmit(({ inviteCode }) =>
    inviteCode === code ? preview.refetch() : navigation.setParams({ code: inviteCode }),
  );

  if (preview.data) {
    return <JoinProfile code={code} preview={preview} onOtherCode={() => navigation.setParams({ code: undefined })} />;
  }
  return (
    <Screen title={t('onboarding.choose.join')}>
      <LabelledInput
        label={t('onboarding.join.code')}
        placeholder={t('onboarding.join.codeExample')}
        hint={t('onboarding.join.codeHint')}
        error={fieldState.error?.message ?? (!fieldState.isDirty && preview.error?.message)}
        value={field.value}
        onChangeText={field.onChange}
        inputStyle={CODE_STYLE}
        maxFontSizeMultiplier={1.3}
        autoFocus={!code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label={t('onboarding.join.find')} busy={preview.isFetching} onPress={submit} />
    </Screen>
  );
}
