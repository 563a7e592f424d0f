import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEVICE_KIND, IS_PHONE } from '../../device/locationAccess';
import { useNow } from '../../hooks/useNow';
import { useConnection } from '../../stores/connection';
import { useSharingState } from '../../stores/sharing';
import { useSharingChoice } from '../../sync/location/choice';
import { setSharing, shareFromHere } from '../../sync/location/sharingSwitch';
import { retryOperation } from '../../sync/queue';
import { space } from '../../theme';
import { formatMomentInSentence } from '../../utils/time';
import { IconLine } from '../content/IconLine';
import { Button } from '../controls/Button';
import { SwitchRow } from '../controls/SwitchRow';
import { showFailure } from '../feedback/toast';
import { Column } from '../layout/Layout';
import { PauseSheet } from './PauseSheet';
import { reportHiding } from './reportHiding';

function stateOf({ isOn, reporting, isUnsent, refused, isPaused, isOffline, isBlocked }) {
  if (refused) return isOn ? 'onRefused' : 'offRefused';
  // "Hidden" is a promise that only the server can keep.
  if (!isOn && isUnsent) return isOffline ? 'offUnsent' : 'offSending';
  if (!isOn) return isPaused ? 'paused' : 'off';
  if (reporting !== 'here') return reporting;
  if (isBlocked) return 'blocked';
  return isUnsent && isOffline ? 'onUnsent' : 'here';
}

const share = () => shareFromHere().catch(showFailure);
const hide = () => reportHiding(setSharing(false));

const Link = (props) => <Button compact kind="link" {...props} />;

/** The member's own sharing switch, for a RowGroup. */
export function SharingSwitchRow() {
  const { t } = useTranslation();
  const now = useNow();
  const [isChoosingPause, setChoosingPause] = useState(false);
  const choice = useSharingChoice();
  const { isOn, pausedUntil, refused } = choice;
  const isPaused = pausedUntil > now;
  const isOffline = useConnection(({ offline }) => offline);
  const isBlocked = useSharingState(({ access }) => access?.canLocate === false);
  const state = stateOf({ ...choice, isPaused, isOffline, isBlocked });
  const details = { time: isPaused && formatMomentInSentence(pausedUntil, now), reason: refused?.error.message };

  return (
    <>
      <SwitchRow
        icon={isOn ? 'navigate' : isPaused ? 'pause' : 'eye-off'}
        tone={isOn ? 'good' : 'neutral'}
        title={t('sharing.switch.title')}
        detail={t(`sharing.switch.${state}`, details)}
        value={isOn}
        onValueChange={(on) => (on ? share() : hide())}
      />
      {IS_PHONE && !isOn && (
        <Column style={{ paddingHorizontal: space.large, paddingBottom: space.medium }}>
          <IconLine icon="time-outline">{t('sharing.delayedAlerts', { context: DEVICE_KIND })}</IconLine>
        </Column>
      )}
      {refused && <Link label={t('common.retry')} onPress={() => retryOperation(refused.id).catch(showFailure)} />}
      {state === 'elsewhere' && !IS_PHONE && <Link label={t('sharing.shareFrom.browser')} onPress={share} />}
      {isOn && !refused && (
        <Link icon="pause-circle-outline" label={t('sharing.pause.action')} onPress={() => setChoosingPause(true)} />
      )}
      {isPaused && <Link icon="eye-off-outline" label={t('sharing.pause.stayHidden')} onPress={hide} />}
      <PauseSheet open={isChoosingPause} onClose={() => setChoosingPause(false)} />
    </>
  );
}
