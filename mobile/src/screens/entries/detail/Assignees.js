import { attendanceOf, isAttendanceShown } from '@family/rules/entries/attendance';
import { useTranslation } from 'react-i18next';
import { useSpots } from '../../../api/spots';
import { Icon } from '../../../components/content/Icon';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { formatDistance } from '../../../utils/distance';

const SIGNS = {
  there: { name: 'checkmark-circle', tone: 'good' },
  notThere: { name: 'walk', tone: 'caution' },
  unknown: { name: 'help-circle-outline', tone: 'soft' },
};

export function Assignees({ occurrence, assignees, now }) {
  const { t } = useTranslation();
  const { spots } = useSpots();

  function whereabouts(member) {
    const { state, reason, metres } = attendanceOf(member, occurrence.entry.place, now, spots);
    return {
      detail: t(`entries.attendance.${reason ?? state}`, { distance: metres && formatDistance(metres) }),
      trailing: <Icon size={24} {...SIGNS[state]} />,
    };
  }

  return (
    <RowGroup title={t('entries.detail.assignees')}>
      {assignees.length === 0 && <ListRow icon="people" tone="neutral" title={t('entries.anyone')} />}
      {assignees.map((member) => (
        <ListRow
          key={member.id}
          leading={<MemberAvatar member={member} />}
          title={member.nickname}
          {...(!occurrence.isSkipped && isAttendanceShown(occurrence, now) && whereabouts(member))}
        />
      ))}
    </RowGroup>
  );
}
