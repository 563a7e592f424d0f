import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Pane } from '../../components/layout/Pane';
import { Icon } from '../../components/content/Icon';
import { Column, Inline } from '../../components/layout/Layout';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { Pill } from '../../components/controls/Pill';
import { QueryState } from '../../components/feedback/QueryState';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { SharingSwitchRow } from '../../components/sharing/SharingSwitchRow';
import { Txt } from '../../components/content/Txt';
import { useAccountExits } from './useAccountExits';
import { APPEARANCES, setAppearance, useAppearance } from '../../stores/appearance';
import { space } from '../../theme';
import { DeleteAccountRow } from './ExitRows';
import { PasswordRow } from './PasswordRow';

const APPEARANCE_ICONS = { dark: 'moon', light: 'sunny', system: 'contrast' };

function ProfileCard({ user, onPress }) {
  const { t } = useTranslation();
  return (
    <Pane color={user.color} onPress={onPress}>
      <Inline $gap={space.medium}>
        <MemberAvatar member={user} size={60} />
        <Column $grow $gap={0}>
          <Txt variant="heading">{user.nickname}</Txt>
          {user.email && (
            <Txt variant="caption" numberOfLines={1}>
              {user.email}
            </Txt>
          )}
          <Txt variant="caption" weight="semibold">
            {t('settings.profile.open')}
          </Txt>
        </Column>
        <Icon name="chevron-forward" size={18} tone="soft" />
      </Inline>
    </Pane>
  );
}

function AppearanceChoice() {
  const { t } = useTranslation();
  const { appearance } = useAppearance();
  return (
    <Column $gap={space.xsmall}>
      <SectionLabel>{t('settings.theme.title')}</SectionLabel>
      <Inline $wrap role="radiogroup" aria-label={t('settings.theme.title')}>
        {APPEARANCES.map((choice) => (
          <Pill
            key={choice}
            role="radio"
            icon={APPEARANCE_ICONS[choice]}
            label={t(`settings.theme.${choice}`)}
            selected={choice === appearance}
            onPress={() => setAppearance(choice)}
          />
        ))}
      </Inline>
    </Column>
  );
}

export function Preferences({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const { askToSignOut } = useAccountExits();
  const opens = (route) => () => navigation.navigate(route);

  return (
    <Screen title={t('settings.title')}>
      <QueryState query={me}>
        {({ user, family }) =>
          family && (
            <>
              <ProfileCard user={user} onPress={opens('Profile')} />
              <RowGroup title={t('settings.locationAndAlerts')} note={t('settings.closedAppNote')}>
                <SharingSwitchRow />
                <ListRow icon="notifications" title={t('alerts.toggles.title')} onPress={opens('AlertToggles')} />
              </RowGroup>
              <RowGroup title={family.name}>
                <ListRow icon="people" title={t('settings.family.title')} onPress={opens('FamilySettings')} />
                <ListRow icon="location" tone="good" title={t('settings.spots')} onPress={opens('Spots')} />
                <ListRow icon="ribbon" tone="caution" title={t('badges.title')} onPress={opens('Leaderboard')} />
                <ListRow
                  icon="star"
                  title={t('plan.title')}
                  value={t(`plan.tiers.${family.plan.tier}`)}
                  onPress={opens('Plan')}
                />
              </RowGroup>
            </>
          )
        }
      </QueryState>
      <AppearanceChoice />
      <RowGroup title={t('settings.app')}>
        <ListRow
          icon="information-circle"
          tone="neutral"
          title={t('settings.credits.title')}
          onPress={opens('Credits')}
        />
        <ListRow icon="phone-portrait" tone="neutral" title={t('settings.devices.title')} onPress={opens('Devices')} />
        {me.user?.email && <PasswordRow email={me.user.email} />}
        {me.user?.email === null && (
          <ListRow icon="mail" tone="neutral" title={t('settings.address.title')} onPress={opens('AddAddress')} />
        )}
        <ListRow icon="log-out" tone="neutral" title={t('settings.signOut.action')} onPress={askToSignOut} />
        <DeleteAccountRow />
      </RowGroup>
    </Screen>
  );
}
