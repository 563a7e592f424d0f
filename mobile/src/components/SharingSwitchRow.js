import { useTranslation } from 'react-i18next';
import { useSharingChoice } from '../sync/location/choice';
import { setSharing, shareFromHere } from '../sync/location/sharingSwitch';
import { useConnection } from '../stores/connection';
import { showFailure } from './notice';
import { SwitchRow } from './SwitchRow';

/** The member's own sharing switch, for a RowGroup. */
export function SharingSwitchRow() {
  const { t } = useTranslation();
  const { isOn, reporting, isUnsent } = useSharingChoice();
  const isWaiting = useConnection(({ offline }) => offline) && isUnsent;
  const state = isWaiting ? (isOn ? 'onUnsent' : 'offUnsent') : isOn ? reporting : 'off';

  return (
    <SwitchRow
      icon={isOn ? 'navigate' : 'eye-off'}
      tone={isOn ? 'good' : 'neutral'}
      title={t('sharing.switch.title')}
      detail={t(`sharing.switch.${state}`)}
      value={isOn}
      onValueChange={(on) => (on ? shareFromHere() : setSharing(false)).catch(showFailure)}
    />
  );
}
