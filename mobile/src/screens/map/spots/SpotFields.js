import { SPOT_RADIUS_M } from '@family/rules/location/spotSchemas';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../../api/status';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FormField } from '../../../components/forms/FormField';
import { MemberFilter } from '../../../components/members/MemberFilter';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Slider } from '../../../components/controls/Slider';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { formatDistance } from '../../../utils/distance';
import { stillMembers } from './useSpotForm';

const RADIUS_STEP_M = 10;
// The filter shows an empty list as "Everyone", and a list of no known member as none chosen.
const NOBODY = 'nobody';

export function SpotFields({ control }) {
  const { t } = useTranslation();
  const members = useMembers();
  const { field: radius } = useController({ control, name: 'radiusM' });
  const { field: watched, fieldState: watchedState } = useController({ control, name: 'watchedUserIds' });
  const { field: arrive } = useController({ control, name: 'notifyArrive' });
  const { field: depart } = useController({ control, name: 'notifyDepart' });
  const watchedIds = stillMembers(watched.value ?? [], members);
  const watchesNobody = watched.value !== null && watchedIds.length === 0;
  const hint = watched.value === null ? t('spots.everyoneHint') : watchesNobody && t('spots.nobodyHint');

  return (
    <>
      <FormField control={control} name="name" label={t('spots.name')} placeholder={t('spots.namePlaceholder')} />
      <Slider
        label={t('spots.radius')}
        valueText={formatDistance(radius.value)}
        value={radius.value}
        min={SPOT_RADIUS_M.min}
        max={SPOT_RADIUS_M.max}
        step={RADIUS_STEP_M}
        onChange={radius.onChange}
      />
      <FieldFrame label={t('spots.watched')} error={watchedState.error?.message} hint={hint || undefined}>
        <MemberFilter
          wrap
          label={t('spots.watched')}
          members={members}
          value={watchesNobody ? [NOBODY] : watchedIds}
          onChange={(ids) => watched.onChange(ids.length > 0 ? stillMembers(ids, members) : null)}
        />
      </FieldFrame>
      <RowGroup title={t('spots.alertTitle')} note={t('spots.alertNote')}>
        <SwitchRow
          icon="enter-outline"
          title={t('spots.onArrival')}
          value={arrive.value}
          onValueChange={arrive.onChange}
        />
        <SwitchRow
          icon="exit-outline"
          title={t('spots.onDeparture')}
          value={depart.value}
          onValueChange={depart.onChange}
        />
      </RowGroup>
    </>
  );
}
