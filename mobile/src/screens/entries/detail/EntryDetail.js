import { isSeries } from '@family/rules/entries/series';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../../api/status';
import { Button } from '../../../components/controls/Button';
import { assigneesOf } from '../../../components/entries/assignees';
import { toggleTodo } from '../../../components/entries/toggleTodo';
import { IconButton } from '../../../components/controls/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { useEntry, useOccurrence } from '../../../hooks/useEntries';
import { useNow } from '../../../hooks/useNow';
import { DeleteButton } from '../DeleteButton';
import { MissingEntry } from '../MissingEntry';
import { ScopeSheet } from '../ScopeSheet';
import { Assignees } from './Assignees';
import { DateActions } from './DateActions';
import { Photos } from './Photos';
import { Place } from './Place';
import { RefusedChange } from './RefusedChange';
import { Summary } from './Summary';

export function EntryDetail({ navigation, route }) {
  const { t } = useTranslation();
  const { entryId, date } = route.params;
  const members = useMembers();
  const now = useNow();
  const occurrence = useOccurrence(entryId, date);
  const series = useEntry(entryId);
  const [isAsking, setAsking] = useState(false);
  if (!occurrence) return <MissingEntry />;

  const { entry, status } = occurrence;
  const assignees = assigneesOf(entry, members);
  const isDone = status === 'done';
  const editDates = (scope) => navigation.navigate('EntryEditor', { entryId, date: occurrence.date, scope });
  // A repeat that the server never took has no dates there to change singly.
  const hasScopes = isSeries(series) && !series.refusal?.isNew;
  const edit = () => (hasScopes ? setAsking(true) : navigation.navigate('EntryEditor', { entryId }));
  function tickOrUntick() {
    // Without its date, the screen would move on to the repeat's next occurrence.
    navigation.setParams({ date: occurrence.date });
    return toggleTodo(occurrence, { members });
  }

  return (
    <Screen
      title={t(`entries.types.${entry.type}`)}
      actions={<IconButton icon="create-outline" label={t('common.edit')} onPress={edit} />}
      footer={
        entry.type === 'todo' &&
        status !== 'skipped' && (
          <Button
            kind={isDone ? 'quiet' : 'main'}
            icon={isDone ? 'arrow-undo-outline' : 'checkmark'}
            label={t(isDone ? 'entries.tick.unmark' : 'entries.tick.mark')}
            onPress={tickOrUntick}
          />
        )
      }
    >
      {entry.refusal && <RefusedChange entry={entry} />}
      <Summary occurrence={occurrence} assignees={assignees} now={now} />
      {entry.place && <Place place={entry.place} color={assignees[0]?.color} now={now} />}
      <Assignees occurrence={occurrence} assignees={assignees} now={now} />
      {entry.images.length > 0 && <Photos entry={entry} />}
      <DateActions entry={series} occurrence={occurrence} />
      {isSeries(series) && <DeleteButton entry={series} date={occurrence.date} onDeleted={navigation.goBack} />}
      <ScopeSheet action={isAsking && 'edit'} onChoose={editDates} onClose={() => setAsking(false)} />
    </Screen>
  );
}
