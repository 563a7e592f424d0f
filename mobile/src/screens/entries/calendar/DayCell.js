import { DateTime } from 'luxon';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { assigneesOf } from '../../../components/entries/assignees';
import { ColorBar } from '../../../components/entries/ColorBar';
import { Tappable } from '../../../components/Tappable';
import { Txt } from '../../../components/Txt';
import { corner } from '../../../theme';
import { localTime } from '../../../utils/time';

const Disc = styled.View(({ $ground }) => ({
  minWidth: 30,
  minHeight: 30,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: corner.full,
  backgroundColor: $ground,
}));

const Dot = styled.View(({ $color }) => ({ width: 6, height: 6, borderRadius: 3, backgroundColor: $color }));

const DOTS = { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2, maxWidth: 40 };

/** Runs from edge to edge, so that it joins up with the next day's, and is rounded where its plan starts and ends. */
function SpanBar({ day, occurrence: { entry, firstDay, lastDay }, members }) {
  const assignees = assigneesOf(entry, members);
  const ends = [
    day === firstDay && { marginLeft: 6, borderTopLeftRadius: 3, borderBottomLeftRadius: 3 },
    day === lastDay && { marginRight: 6, borderTopRightRadius: 3, borderBottomRightRadius: 3 },
  ];
  return (
    <ColorBar members={assignees} style={[{ alignSelf: 'stretch', height: assignees.length > 2 ? 6 : 4 }, ends]} />
  );
}

/** A bar for the day's first long plan, and a dot for each member who has anything else. */
export const DayCell = memo(function DayCell({ day, occurrences, members, isChosen, isToday, isInMonth, onChoose }) {
  const { t } = useTranslation();
  const { color, tones, memberShades } = useTheme();
  const span = occurrences.find(({ firstDay, lastDay }) => firstDay !== lastDay);
  const others = occurrences.filter((occurrence) => occurrence !== span).map(({ entry }) => entry.assigneeIds);
  const busyIds = new Set(others.flat());
  const dots = members.filter(({ id }) => busyIds.has(id));
  if (others.some((ids) => ids.length === 0)) dots.push({ id: 'anyone' });

  const date = localTime(day);
  const summary = t('entries.calendar.day', {
    day: date.toLocaleString(DateTime.DATE_HUGE),
    count: occurrences.length,
  });
  const tone = (isChosen && 'onAccent') || (isToday && 'accent') || (isInMonth ? undefined : 'soft');
  const weight = ((isChosen || isToday) && 'extrabold') || (isInMonth ? 'semibold' : 'regular');
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={[summary, ...dots.flatMap(({ nickname }) => nickname ?? [])].join(', ')}
      onPress={() => onChoose(day)}
      style={{ flex: 1, minHeight: 46, alignItems: 'center', gap: 2, paddingVertical: 2 }}
    >
      <Disc $ground={(isChosen && color.accent) || (isToday ? tones.accent.wash : 'transparent')}>
        <Txt tone={tone} weight={weight} maxFontSizeMultiplier={1.4}>
          {date.day}
        </Txt>
      </Disc>
      {span && <SpanBar day={day} occurrence={span} members={members} />}
      <View style={DOTS}>
        {dots.map((member) => (
          <Dot key={member.id} testID="day-dot" $color={memberShades(member.color).fill} />
        ))}
      </View>
    </Tappable>
  );
});
