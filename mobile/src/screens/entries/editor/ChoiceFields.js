import { ENTRY_TYPES, MAX_POINTS } from '@family/rules/entries/entrySchemas';
import { ON_TIME_BONUS } from '@family/rules/entries/scoring';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../../api/status';
import { describeReminder } from '../../../components/entries/wording';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Inline } from '../../../components/layout/Layout';
import { MemberFilter } from '../../../components/members/MemberFilter';
import { NotificationsBanner } from '../../../components/sharing/NotificationsBanner';
import { Pill } from '../../../components/controls/Pill';
import { SelectField } from '../../../components/forms/SelectField';
import { Slider } from '../../../components/controls/Slider';
import { useSession } from '../../../stores/session';
import { serverNow } from '../../../sync/clock';
import { withType } from './draft';
import { useDraft } from './useDraft';

const TYPE_ICONS = { plan: 'calendar-outline', todo: 'checkbox-outline' };
const DAY_MINUTES = 24 * 60;
const BY_THE_DAY = [0, DAY_MINUTES, 2 * DAY_MINUTES, 7 * DAY_MINUTES];
const BY_THE_MINUTE = [5, 10, 15, 30, 60, 120];

export function TypeField() {
  const { t } = useTranslation();
  const { draft, change } = useDraft();
  return (
    <Inline role="radiogroup" aria-label={t('entries.editor.type')}>
      {ENTRY_TYPES.map((type) => (
        <Pill
          key={type}
          role="radio"
          icon={TYPE_ICONS[type]}
          label={t(`entries.types.${type}`)}
          selected={draft.type === type}
          onPress={() => draft.type !== type && change(withType(draft, type, serverNow()))}
          style={{ flex: 1 }}
        />
      ))}
    </Inline>
  );
}

export function AssigneesField() {
  const { t } = useTranslation();
  const members = useMembers();
  const { draft, errors, change } = useDraft();
  const label = t('entries.editor.assignees');
  return (
    <FieldFrame
      label={label}
      error={errors.assigneeIds?.message}
      hint={draft.assigneeIds.length === 0 && t('entries.editor.noAssignees')}
    >
      <MemberFilter
        wrap
        everyone={false}
        label={label}
        members={members}
        value={draft.assigneeIds}
        onChange={(ids) => change({ assigneeIds: members.map(({ id }) => id).filter((id) => ids.includes(id)) })}
      />
    </FieldFrame>
  );
}

export function ReminderField() {
  const { t } = useTranslation();
  const { draft, errors, change } = useDraft();
  const userId = useSession((session) => session.userId);
  const { allDay } = draft;
  const isDated = (draft.start ?? draft.due) !== null;
  const remindsThisPhone = isDated && draft.alertMinutes !== null && draft.assigneeIds.includes(userId);
  // The entry's own offset is always on offer, whatever set it.
  const offsets = union([null, draft.alertMinutes], BY_THE_DAY, allDay ? [] : BY_THE_MINUTE);
  return (
    <>
      {isDated && (
        <SelectField
          label={t('entries.editor.reminder')}
          options={sortBy(offsets, (value) => value ?? -1).map((value) => ({
            value,
            label: describeReminder({ alertMinutes: value, allDay }),
          }))}
          value={draft.alertMinutes}
          onChange={(alertMinutes) => change({ alertMinutes })}
          error={errors.alertMinutes?.message}
        />
      )}
      {remindsThisPhone && <NotificationsBanner />}
    </>
  );
}

export function PointsField() {
  const { t } = useTranslation();
  const { draft, errors, change } = useDraft();
  return (
    <FieldFrame error={errors.points?.message} hint={draft.due && t('entries.editor.bonus', { bonus: ON_TIME_BONUS })}>
      <Slider
        label={t('entries.editor.points')}
        valueText={t('entries.points', { count: draft.points })}
        value={draft.points}
        min={0}
        max={MAX_POINTS}
        onChange={(points) => change({ points })}
      />
    </FieldFrame>
  );
}
