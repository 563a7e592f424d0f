import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembers } from '../../../api/status';
import { Txt } from '../../../components/content/Txt';
import { localTime } from '../../../utils/time';
import { DayCell } from './DayCell';
import { layOutWeek } from './days';

const WEEK = { flexDirection: 'row' };

export function MonthGrid({ weeks, byDay, day: chosenDay, today, onChoose }) {
  const { t } = useTranslation();
  const members = useMembers();
  const rows = useMemo(() => weeks.map((week) => layOutWeek(week, byDay)), [weeks, byDay]);
  const month = chosenDay.slice(0, 'YYYY-MM'.length);
  return (
    // So little padding that seven targets of 44 fit the narrowest phone.
    <View role="radiogroup" aria-label={t('entries.calendar.days')} style={{ paddingHorizontal: 6 }}>
      <View aria-hidden style={[WEEK, { paddingBottom: 4 }]}>
        {weeks[0].map((day) => (
          <Txt key={day} variant="tiny" tone="soft" align="center" maxFontSizeMultiplier={1.3} style={{ flex: 1 }}>
            {localTime(day).toLocaleString({ weekday: 'short' })}
          </Txt>
        ))}
      </View>
      {rows.map((cells) => (
        <View key={cells[0].day} style={WEEK}>
          {cells.map((cell) => (
            <DayCell
              key={cell.day}
              {...cell}
              members={members}
              isChosen={cell.day === chosenDay}
              isToday={cell.day === today}
              isInMonth={cell.day.startsWith(month)}
              onChoose={onChoose}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
