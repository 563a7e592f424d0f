import { attendanceOf, isAttendanceShown } from '@family/rules/entries/attendance';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSpots } from '../../api/spots';
import { space } from '../../theme';
import { formatDistance } from '../../utils/distance';
import { joinFacts } from '../../utils/joinFacts';
import { Inline } from '../layout/Layout';
import { MemberAvatar } from '../members/MemberAvatar';
import { Pill } from '../controls/Pill';
import { Txt } from '../content/Txt';

// Past this many, the characters stand alone, so that a plan for the whole family stays a short row.
const MOST_NAMED = 3;
const STATES = ['there', 'notThere', 'unknown'];

const NameTag = ({ member, label = member.nickname }) => (
  <Pill
    label={label}
    color={member.color}
    leading={<MemberAvatar member={member} size={20} style={{ marginLeft: -6 }} />}
  />
);

const Characters = ({ members }) =>
  members.map((member) => (
    <View key={member.id} role="img" aria-label={member.nickname}>
      <MemberAvatar member={member} size={24} />
    </View>
  ));

function AttendanceTags({ assignees, place, now }) {
  const { t } = useTranslation();
  const { spots } = useSpots();
  const whereabouts = assignees.map((member) => ({ member, ...attendanceOf(member, place, now, spots) }));
  const briefly = (state) => t(`entries.attendance.brief.${state}`);

  if (assignees.length <= MOST_NAMED) {
    return whereabouts.map(({ member, state, metres }) => (
      <NameTag
        key={member.id}
        member={member}
        label={joinFacts(briefly(state), member.nickname, metres && formatDistance(metres))}
      />
    ));
  }
  return STATES.map((state) => {
    const members = whereabouts.filter((it) => it.state === state).map(({ member }) => member);
    if (members.length === 0) return null;
    return (
      <Inline key={state} $wrap $gap={space.xsmall} style={{ maxWidth: '100%', marginRight: space.small }}>
        <Txt variant="tiny" tone="soft">
          {briefly(state)}
        </Txt>
        <Characters members={members} />
      </Inline>
    );
  });
}

/** Who an occurrence is for and, around the time of a plan with a place, whether they are there. */
export function AssigneeTags({ occurrence, assignees, now }) {
  const { t } = useTranslation();
  if (assignees.length === 0) return <Pill icon="people-outline" label={t('entries.anyone')} />;
  if (!occurrence.isSkipped && isAttendanceShown(occurrence, now))
    return <AttendanceTags assignees={assignees} place={occurrence.entry.place} now={now} />;
  if (assignees.length > MOST_NAMED) return <Characters members={assignees} />;
  return assignees.map((member) => <NameTag key={member.id} member={member} />);
}
