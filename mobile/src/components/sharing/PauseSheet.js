import { useTranslation } from 'react-i18next';
import { DEVICE_KIND } from '../../device/locationAccess';
import { useNow } from '../../hooks/useNow';
import { serverNow } from '../../sync/clock';
import { useSharingChoice } from '../../sync/location/choice';
import { pauseEnds, pauseSharing } from '../../sync/location/pause';
import { formatMomentInSentence } from '../../utils/time';
import { Txt } from '../content/Txt';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';
import { Sheet } from '../layout/Sheet';
import { reportHiding } from './reportHiding';

const ICONS = { hour: 'hourglass', morning: 'moon' };

export function PauseSheet({ open, onClose }) {
  const { t } = useTranslation();
  const now = useNow();
  const { reporting } = useSharingChoice();

  function pause(length) {
    onClose();
    return reportHiding(pauseSharing(pauseEnds(serverNow())[length]));
  }

  return (
    <Sheet open={open} title={t('sharing.pause.action')} onClose={onClose}>
      <Txt tone="soft">{t('sharing.pause.lead')}</Txt>
      <RowGroup>
        {Object.entries(pauseEnds(now)).map(([length, end]) => (
          <ListRow
            key={length}
            icon={ICONS[length]}
            title={t(`sharing.pause.${length}`)}
            detail={t('sharing.switch.paused', { time: formatMomentInSentence(end, now) })}
            trailing={null}
            onPress={() => pause(length)}
          />
        ))}
      </RowGroup>
      <Txt variant="caption" tone="soft">
        {t('sharing.pause.after', { context: reporting === 'here' ? DEVICE_KIND : undefined })}
      </Txt>
    </Sheet>
  );
}
