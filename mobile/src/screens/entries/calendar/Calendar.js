import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Fab } from '../../../components/controls/Fab';
import { IconButton } from '../../../components/controls/IconButton';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { useEntriesQuery } from '../../../hooks/useEntries';
import { useNow } from '../../../hooks/useNow';
import { dayOf } from '../../../utils/time';
import { Unfinished } from '../Unfinished';
import { useFamilyLegend } from '../useFamilyLegend';
import { AgendaView } from './AgendaView';
import { MonthView } from './MonthView';
import { PageTurner } from './PageTurner';

// In a shorter window, a whole month leaves no room for the chosen day's entries.
const MONTH_FITS_HEIGHT = 640;

export function Calendar({ navigation }) {
  const { t } = useTranslation();
  const query = useEntriesQuery();
  const now = useNow();
  const { memberIds, legend, newEntryParams } = useFamilyLegend();
  const [isAgenda, setAgenda] = useState(false);
  const { height } = useWindowDimensions();
  const [isFolded, setFolded] = useState(height < MONTH_FITS_HEIGHT);
  // With no day chosen the calendar follows today, past midnight too.
  const [chosenDay, setChosenDay] = useState(null);
  const today = dayOf(now);
  const day = chosenDay ?? today;
  const chooseDay = useCallback((chosen) => setChosenDay(chosen === today ? null : chosen), [today]);

  const actions = (
    <>
      {day !== today && (
        <IconButton icon="today-outline" label={t('entries.calendar.goToToday')} onPress={() => chooseDay(today)} />
      )}
      <IconButton
        icon={isAgenda ? 'grid-outline' : 'list-outline'}
        label={t(isAgenda ? 'entries.calendar.showMonth' : 'entries.calendar.showAgenda')}
        onPress={() => setAgenda(!isAgenda)}
      />
    </>
  );
  const add = () => navigation.navigate('EntryEditor', { type: 'plan', date: day, ...newEntryParams });

  return (
    <Screen
      title={t('entries.calendar.title')}
      scroll={false}
      actions={actions}
      fab={<Fab label={t('entries.calendar.add')} onPress={add} />}
    >
      <Unfinished />
      {legend}
      <PageTurner
        day={day}
        today={today}
        unit={isFolded && !isAgenda ? 'week' : 'month'}
        onChoose={chooseDay}
        onFold={isAgenda ? undefined : () => setFolded(!isFolded)}
      />
      <QueryState query={query}>
        {isAgenda ? (
          <AgendaView key={day} day={day} now={now} memberIds={memberIds} />
        ) : (
          <MonthView day={day} today={today} now={now} isFolded={isFolded} memberIds={memberIds} onChoose={chooseDay} />
        )}
      </QueryState>
    </Screen>
  );
}
