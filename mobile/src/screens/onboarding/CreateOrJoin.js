import { NAMED_COLORS } from '@family/rules/accounts/palette';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/signOut';
import { useMe } from '../../api/me';
import { Button } from '../../components/controls/Button';
import { Pane } from '../../components/layout/Pane';
import { Character } from '../../components/members/Character';
import { Icon } from '../../components/content/Icon';
import { IconTile } from '../../components/content/IconTile';
import { Column, Inline } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { Txt } from '../../components/content/Txt';
import { useAccountExits } from '../settings/useAccountExits';
import { dropInvite, usePendingInvite } from '../../stores/pendingInvite';
import { space } from '../../theme';

const CAST = [
  { character: 6, color: NAMED_COLORS.blossom, size: 76 },
  { character: 8, color: NAMED_COLORS.sky, size: 112 },
  { character: 9, color: NAMED_COLORS.lime, size: 84 },
];

function Option({ icon, title, detail, onPress }) {
  return (
    <Pane onPress={onPress} style={{ paddingVertical: space.xlarge }}>
      <Inline $gap={space.large}>
        <IconTile icon={icon} size={52} />
        <Column $grow $gap={2}>
          <Txt variant="heading">{title}</Txt>
          <Txt variant="caption" tone="soft">
            {detail}
          </Txt>
        </Column>
        <Icon name="chevron-forward" tone="soft" />
      </Inline>
    </Pane>
  );
}

export function CreateOrJoin({ navigation }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { askToDelete } = useAccountExits();
  const invite = usePendingInvite();
  const isFocused = useIsFocused();

  // Only once the screen of a sign-in link has closed, since it closes whatever is above this one.
  useEffect(() => {
    if (!invite || !user || !isFocused) return;
    const { code, key, email = user.email } = invite;
    if (email === user.email) navigation.navigate('JoinByCode', { code, key });
    dropInvite();
  }, [invite, user, isFocused, navigation]);

  return (
    <Screen>
      <Column style={{ flexGrow: 1, justifyContent: 'center', paddingVertical: space.large }}>
        <Inline $gap={0} style={{ alignItems: 'flex-end', justifyContent: 'center' }}>
          {CAST.map((figure) => (
            <Character key={figure.character} {...figure} />
          ))}
        </Inline>
        <Txt variant="title" align="center" role="heading">
          {t('onboarding.choose.title')}
        </Txt>
        <Txt tone="soft" align="center">
          {t('onboarding.choose.pitch')}
        </Txt>
      </Column>
      <Option
        icon="home"
        title={t('onboarding.choose.create')}
        detail={t('onboarding.choose.createDetail')}
        onPress={() => navigation.navigate('CreateFamily')}
      />
      <Option
        icon="key"
        title={t('onboarding.choose.join')}
        detail={t('onboarding.choose.joinDetail')}
        onPress={() => navigation.navigate('JoinByCode')}
      />
      <Column $gap={0} style={{ marginTop: space.xlarge }}>
        <Txt variant="caption" tone="soft" align="center">
          {user && t('onboarding.signedInAs', { email: user.email })}
        </Txt>
        <Inline $wrap style={{ justifyContent: 'center' }}>
          <Button compact kind="link" label={t('onboarding.signOut')} onPress={signOut} />
          <Button compact kind="link" label={t('settings.deletion.action')} onPress={() => askToDelete()} />
        </Inline>
      </Column>
    </Screen>
  );
}
