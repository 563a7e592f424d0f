import { useTranslation } from 'react-i18next';
import { useAlertChoices, useChangeChoices } from '../../api/alertChoices';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { showFailure } from '../../components/feedback/toast';
import { DateTimePart } from '../../components/forms/DateTimePart';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Inline } from '../../components/layout/Layout';
import { RowGroup } from '../../components/layout/RowGroup';
import { space, useTextScale } from '../../theme';
import { deviceTimeZone, localTime } from '../../utils/time';

const NIGHT = { from: '22:00', until: '07:00' };

export function QuietHours() {
  const { t } = useTranslation();
  const scale = useTextScale();
  const { choices } = useAlertChoices();
  const change = useChangeChoices(showFailure);
  if (!choices) return null;
  const { quietHours } = choices;
  const save = (hours) => change({ quietHours: hours && { ...hours, timeZone: deviceTimeZone() } });
  const isElsewhere = quietHours && quietHours.timeZone !== deviceTimeZone();

  return (
    <RowGroup note={t('alerts.quiet.note')}>
      <SwitchRow
        icon="moon"
        title={t('alerts.quiet.title')}
        detail={isElsewhere && t('alerts.quiet.zone', { zone: quietHours.timeZone })}
        value={quietHours}
        onValueChange={(isOn) => save(isOn ? NIGHT : null)}
      />
      {quietHours && (
        <Inline $wrap style={{ padding: space.large, paddingTop: space.medium }}>
          {Object.keys(NIGHT).map((end) => (
            <FieldFrame key={end} label={t(`alerts.quiet.${end}`)} style={{ flexGrow: 1, flexBasis: 126 * scale }}>
              <DateTimePart
                mode="time"
                label={t(`alerts.quiet.${end}`)}
                value={localTime(quietHours[end])}
                onPick={(time) => save({ ...quietHours, [end]: time.toISOTime().slice(0, 5) })}
              />
            </FieldFrame>
          ))}
        </Inline>
      )}
    </RowGroup>
  );
}
