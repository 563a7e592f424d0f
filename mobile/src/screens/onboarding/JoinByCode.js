import { inviteSchema } from '@family/rules/accounts/familySchemas';
import { useTranslation } from 'react-i18next';
import { useFamilyPreview } from '../../api/family';
import { Screen } from '../../components/layout/Screen';
import { CodeForm } from './CodeForm';
import { JoinProfile } from './JoinProfile';

export function JoinByCode({ navigation, route }) {
  const { t } = useTranslation();
  const { code, key } = route.params ?? {};
  const preview = useFamilyPreview({ code, key });
  const setCode = (typed) => navigation.setParams({ code: typed, key: undefined });

  if (preview.data) return <JoinProfile invite={{ code, key }} preview={preview} onOtherCode={() => setCode()} />;
  return (
    <Screen title={t('onboarding.choose.join')}>
      <CodeForm
        schema={inviteSchema}
        name="inviteCode"
        code={code}
        preview={preview}
        onCode={setCode}
        label={t('onboarding.join.code')}
        placeholder={t('onboarding.join.codeExample')}
        hint={t('onboarding.join.codeHint')}
        actionLabel={t('onboarding.join.find')}
      />
    </Screen>
  );
}
