import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Pill } from '../../../components/controls/Pill';
import { space } from '../../../theme';
import { formatDay, localTime } from '../../../utils/time';

/** Today, then each earlier day that history still covers and the family had, as ISO dates. */
export const DayStrip = memo(function DayStrip({ today, firstDay, retentionDays, value, onChange }) {
  const { t } = useTranslation();
  const days = Array.from({ length: retentionDays + 1 }, (_, back) =>
    localTime(today).minus({ days: back }).toISODate(),
  ).filter((day) => day === today || day >= firstDay);
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('route.day')}
      data={days}
      extraData={value}
      windowSize={5}
      keyExtractor={(day) => day}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ gap: space.small, paddingHorizontal: space.large }}
      renderItem={({ item: day }) => (
        <Pill role="radio" label={formatDay(day, today)} selected={day === value} onPress={() => onChange(day)} />
      )}
    />
  );
});
