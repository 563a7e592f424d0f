import { attendanceOf, isAttendanceShown } from '@family/rules/attendance';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSpots } from '../../api/spots';
import { MemberAvatar } from '../MemberAvatar';
import { Pill } from '../Pill';

// Past this many, the characters stand alone, so that a plan for the whole family stays one short row.
const MOST_NAMED = 3;

const NameTag = ({ member, label = member.nickname }) => (
  <Pill
    label={label}
    color={member.color}
    leading={<MemberAvatar member={member} size={20} style={{ marginLeft: -6 }} />}
  />
);

function AttendanceTags({ assignees, place, now }) {
  const { t } = useTranslation();
  const { spots } = useSpots();
  return assignees.map((member) => {
    const { state } = attendanceOf(member, place, now, spots);
    return (
      <NameTag
        key={member.id}
        member={member}
        label={t(`entries.attendance.brief.${state}`, { name: member.nickname })}
      />
    );
  });
}

/** Who an occurrence is for and, around the time of a plan with a place, whether they are there. */
export function AssigneeTags({ occurrence, assignees, now }) {
  const { t } = useTranslation();
  if (assignees.length === 0) return <Pill icon="people-outline" label={t('entries.anyone')} />;
  if (isAttendanceShown(occurrence, now))
    return <AttendanceTags assignees={assignees} place={occurrence.entry.place} now={now} />;
  if (assignees.length <= MOST_NAMED) return assignees.map((member) => <NameTag key={member.id} member={member} />);
  return assignees.map((member) => (
    <View key={member.id} role="img" aria-label={member.nickname}>
      <MemberAvatar member={member} size={24} />
    </View>
  ));
}
