import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Button } from '../../components/controls/Button';
import { Column } from '../../components/layout/Layout';
import { showFailure } from '../../components/feedback/toast';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { Txt } from '../../components/content/Txt';
import { DEVICE_KIND, IS_PHONE } from '../../device/locationAccess';
import { askForNotifications } from '../../device/notifications';
import { finishConsent } from '../../stores/session';
import { checkNotifications } from '../../alerts/permission';
import { isSharingHere } from '../../sync/location/choice';
import { setSharing, shareFromHere } from '../../sync/location/sharingSwitch';
import { space } from '../../theme';
import { Ripples } from './Ripples';

// Background use comes first, so that it is read before agreeing even on a small screen.
const PROMISES = [
  { name: 'background', icon: IS_PHONE ? 'phone-portrait' : 'browsers' },
  { name: 'alerts', icon: 'notifications' },
  { name: 'control', icon: 'eye-off' },
];

async function answer(agrees) {
  if (agrees) await shareFromHere();
  // The member may have agreed, and thought again while the system's prompt was up.
  else if (isSharingHere()) await setSharing(false);
  // Alerts about the others matter whether or not this member shares.
  if (IS_PHONE) await askForNotifications().then(checkNotifications);
  await finishConsent();
}

/** Sharing is off until the member agrees here, before the system shows any prompt of its own. */
export function ConsentScreen() {
  const { t } = useTranslation();
  const { user } = useMe();
  const { mutate, isPending, variables: agrees } = useMutation({ mutationFn: answer, onError: showFailure });

  const footer = (
    <>
      <Button
        icon="navigate"
        label={t('sharing.consent.agree')}
        busy={isPending && agrees}
        onPress={() => mutate(true)}
      />
      <Button kind="link" label={t('sharing.consent.decline')} onPress={() => mutate(false)} />
      {IS_PHONE && (
        <Txt variant="caption" tone="soft" align="center" maxFontSizeMultiplier={1.3}>
          {t('sharing.delayedAlerts', { context: DEVICE_KIND })}
        </Txt>
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <Column $gap={space.small} style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
        <Ripples member={user} />
        <Txt
          variant="title"
          role="heading"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={{ marginTop: space.small }}
        >
          {t('sharing.consent.title')}
        </Txt>
        <Txt tone="soft" align="center">
          {t('sharing.consent.lead')}
        </Txt>
      </Column>
      <RowGroup>
        {PROMISES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`sharing.consent.${name}.title`, { context: DEVICE_KIND })}
            detail={t(`sharing.consent.${name}.detail`, { context: DEVICE_KIND })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
