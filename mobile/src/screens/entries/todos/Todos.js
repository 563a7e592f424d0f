import xor from 'lodash/xor';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { assignedTo } from '../../../components/entries/assignees';
import { useTodoProgress } from '../../../components/entries/useToday';
import { Fab } from '../../../components/controls/Fab';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { useEntriesQuery, useTodos } from '../../../hooks/useEntries';
import { useNow } from '../../../hooks/useNow';
import { EntryList } from '../EntryList';
import { Unfinished } from '../Unfinished';
import { useFamilyLegend } from '../useFamilyLegend';
import { TodoHeading } from './TodoHeading';

const SECTIONS = ['today', 'upcoming', 'done'];

function rowsOf(todos, memberIds, folded) {
  const sections = SECTIONS.map((name) => ({ name, occurrences: assignedTo(memberIds, todos[name]) }));
  if (sections.every(({ occurrences }) => occurrences.length === 0)) return [];
  return sections
    .filter(({ name, occurrences }) => name === 'today' || occurrences.length > 0)
    .flatMap(({ name, occurrences }) => {
      const isOpen = !folded.includes(name);
      const rows = isOpen ? occurrences.map((occurrence) => ({ key: occurrence.key, occurrence })) : [];
      return [{ key: name, name, count: occurrences.length, isOpen }, ...rows];
    });
}

export function Todos({ navigation }) {
  const { t } = useTranslation();
  const query = useEntriesQuery();
  const todos = useTodos();
  const now = useNow();
  const { memberIds, legend, newEntryParams } = useFamilyLegend();
  const progress = useTodoProgress(memberIds);
  const [folded, setFolded] = useState([]);
  const rows = useMemo(() => rowsOf(todos, memberIds, folded), [todos, memberIds, folded]);
  const add = () => navigation.navigate('EntryEditor', { type: 'todo', ...newEntryParams });

  return (
    <Screen
      title={t('entries.todos.title')}
      subtitle={progress.total > 0 && t('entries.todos.progress', progress)}
      scroll={false}
      fab={<Fab label={t('entries.todos.add')} onPress={add} />}
    >
      <Unfinished />
      {legend}
      <QueryState query={query}>
        <EntryList
          rows={rows}
          now={now}
          renderHeading={(section) => (
            <TodoHeading section={section} onPress={() => setFolded(xor(folded, [section.name]))} />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="checkbox-outline"
              title={t('entries.todos.emptyTitle')}
              message={t(memberIds.length > 0 ? 'entries.calendar.emptyFiltered' : 'entries.todos.emptyMessage')}
            />
          }
        />
      </QueryState>
    </Screen>
  );
}
