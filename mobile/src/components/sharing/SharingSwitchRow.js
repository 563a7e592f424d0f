import { useTranslation } from 'react-i18next';
import { IS_PHONE } from '../../device/locationAccess';
import { useConnection } from '../../stores/connection';
import { useSharingState } from '../../stores/sharing';
import { useSharingChoice } from '../../sync/location/choice';
import { setSharing, shareFromHere } from '../../sync/location/sharingSwitch';
import { Button } from '../controls/Button';
import { showFailure } from '../feedback/toast';
import { SwitchRow } from '../controls/SwitchRow';

function stateOf({ isOn, reporting, isUnsent, isOffline, isBlocked }) {
  // "Hidden" is a promise that only the server can keep.
  if (!isOn && isUnsent) return isOffline ? 'offUnsent' : 'offSending';
  if (!isOn) return 'off';
  if (reporting !== 'here') return reporting;
  if (isBlocked) return 'blocked';
  return isUnsent && isOffline ? 'onUnsent' : 'here';
}

/** The member's own sharing switch, for a RowGroup. */
export function SharingSwitchRow() {
  const { t } = useTranslation();
  const choice = useSharingChoice();
  const { isOn } = choice;
  const isOffline = useConnection(({ offline }) => offline);
  const isBlocked = useSharingState(({ access }) => access?.canLocate === false);
  const state = stateOf({ ...choice, isOffline, isBlocked });

  return (
    <>
      <SwitchRow
        icon={isOn ? 'navigate' : 'eye-off'}
        tone={isOn ? 'good' : 'neutral'}
        title={t('sharing.switch.title')}
        detail={t(`sharing.switch.${state}`)}
        value={isOn}
        onValueChange={(on) => (on ? shareFromHere() : setSharing(false)).catch(showFailure)}
      />
      {state === 'elsewhere' && !IS_PHONE && (
        <Button
          compact
          kind="link"
          label={t('sharing.shareFrom.browser')}
          onPress={() => shareFromHere().catch(showFailure)}
        />
      )}
    </>
  );
}
