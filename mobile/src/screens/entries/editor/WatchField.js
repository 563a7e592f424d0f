import { hasAttendance } from '@family/rules/entries/attendance';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../../api/status';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { assigneesOf } from '../../../components/entries/assignees';
import { describeGrace } from '../../../components/entries/wording';
import { SelectField } from '../../../components/forms/SelectField';
import { RowGroup } from '../../../components/layout/RowGroup';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { useSession } from '../../../stores/session';
import { useDraft } from './useDraft';

const GRACE_MINUTES = [0, 5, 10, 15, 20, 30, 45, 60];

/** Offers a warning if an assignee has not reached the plan's place. Only a phone can tell. */
export function WatchField() {
  const { t } = useTranslation();
  const { draft, errors, change } = useDraft();
  const userId = useSession((session) => session.userId);
  const watched = assigneesOf(draft, useMembers()).filter(({ hasPhone }) => hasPhone !== false);
  if (!hasAttendance(draft) || watched.length === 0) return null;

  const other = watched.length === 1 && watched[0].id !== userId && watched[0];
  return (
    <>
      <RowGroup>
        <SwitchRow
          {...(other ? { leading: <MemberAvatar member={other} /> } : { icon: 'megaphone-outline' })}
          title={other ? t('entries.editor.watchOther', { name: other.nickname }) : t('entries.editor.watch')}
          detail={t('entries.editor.watchDetail', { place: draft.place.name })}
          value={draft.lateAlert}
          onValueChange={(lateAlert) => change({ lateAlert })}
        />
      </RowGroup>
      {draft.lateAlert && (
        <SelectField
          label={t('entries.editor.grace')}
          options={sortBy(union(GRACE_MINUTES, [draft.lateGraceMinutes])).map((value) => ({
            value,
            label: describeGrace(value),
          }))}
          value={draft.lateGraceMinutes}
          onChange={(lateGraceMinutes) => change({ lateGraceMinutes })}
          error={errors.lateGraceMinutes?.message}
        />
      )}
    </>
  );
}
