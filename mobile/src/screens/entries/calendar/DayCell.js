import { DateTime } from 'luxon';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { assigneesOf } from '../../../components/entries/assignees';
import { ColorBar } from '../../../components/entries/ColorBar';
import { Tappable } from '../../../components/controls/Tappable';
import { Txt } from '../../../components/content/Txt';
import { corner } from '../../../theme';
import { localTime } from '../../../utils/time';

const Disc = styled.View(({ $ground }) => ({
  minWidth: 30,
  minHeight: 30,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: corner.round,
  backgroundColor: $ground,
}));

const Dot = styled.View(({ $color }) => ({ width: 6, height: 6, borderRadius: 3, backgroundColor: $color }));

// Two rows of them. The day's label names everyone.
const MOST_DOTS = 10;
const BAR = { alignSelf: 'stretch', flexDirection: 'row', height: 4 };
const DOTS = { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2, maxWidth: 40 };

/** Runs from edge to edge, so that it joins up with the next day's, and is rounded where its plan starts and ends. */
function SpanBar({ day, occurrence: { entry, firstDay, lastDay }, members }) {
  const ends = [
    day === firstDay && { marginLeft: 6, borderTopLeftRadius: 3, borderBottomLeftRadius: 3 },
    day === lastDay && { marginRight: 6, borderTopRightRadius: 3, borderBottomRightRadius: 3 },
  ];
  return <ColorBar members={assigneesOf(entry, members)} style={[BAR, ends]} />;
}

/** A bar for each long plan, and a dot for each member who has anything else. */
export const DayCell = memo(function DayCell({
  day,
  occurrences,
  bars,
  members,
  isChosen,
  isToday,
  isInMonth,
  onChoose,
}) {
  const { t } = useTranslation();
  const { color, tones, memberShades } = useTheme();
  const others = occurrences.filter((occurrence) => !bars.includes(occurrence)).map(({ entry }) => entry.assigneeIds);
  const busyIds = new Set(others.flat());
  const dots = members.filter(({ id }) => busyIds.has(id));
  if (others.some((ids) => ids.length === 0)) dots.push({ id: 'anyone' });

  const date = localTime(day);
  const summary = t('entries.calendar.day', {
    day: date.toLocaleString(DateTime.DATE_HUGE),
    count: occurrences.length,
  });
  const everyoneBusy = members.filter(({ id }) => occurrences.some(({ entry }) => entry.assigneeIds.includes(id)));
  const tone = (isChosen && 'onAccent') || (isToday && 'accent') || (isInMonth ? undefined : 'soft');
  const weight = ((isChosen || isToday) && 'extrabold') || (isInMonth ? 'semibold' : 'regular');
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={[summary, ...everyoneBusy.map(({ nickname }) => nickname)].join(', ')}
      onPress={() => onChoose(day)}
      style={{ flex: 1, minHeight: 46, alignItems: 'center', gap: 2, paddingVertical: 2 }}
    >
      <Disc $ground={(isChosen && color.accent) || (isToday ? tones.accent.wash : 'transparent')}>
        <Txt tone={tone} weight={weight} maxFontSizeMultiplier={1.4}>
          {date.day}
        </Txt>
      </Disc>
      {bars.map((plan, lane) =>
        plan ? <SpanBar key={lane} day={day} occurrence={plan} members={members} /> : <View key={lane} style={BAR} />,
      )}
      <View style={DOTS}>
        {dots.slice(0, MOST_DOTS).map((member) => (
          <Dot key={member.id} testID="day-dot" $color={memberShades(member.color).fill} />
        ))}
      </View>
    </Tappable>
  );
});
