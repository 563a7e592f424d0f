import { Calendar } from './calendar/Calendar';
import { EntryDetail } from './detail/EntryDetail';
import { EntryEditor } from './editor/EntryEditor';
import { ReturnFromCamera } from './editor/ReturnFromCamera';
import { SkipRange } from './skips/SkipRange';
import { Todos } from './todos/Todos';

export const area = {
  tabs: [
    { name: 'Calendar', component: Calendar, path: 'calendar', icon: 'calendar', labelKey: 'entries.calendar.title' },
    { name: 'Todos', component: Todos, path: 'todos', icon: 'checkbox', labelKey: 'entries.todos.title' },
  ],
  screens: [
    { name: 'EntryDetail', component: EntryDetail, path: 'entries/:entryId' },
    { name: 'EntryEditor', component: EntryEditor, path: 'entry-editor' },
    { name: 'SkipRange', component: SkipRange, path: 'skip-days' },
  ],
  Runtime: ReturnFromCamera,
};
