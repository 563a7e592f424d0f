import { useUnreadTotal } from '../../hooks/useThreads';
import { Thread } from './Thread';
import { Threads } from './Threads';

export const area = {
  tabs: [
    {
      name: 'Threads',
      component: Threads,
      path: 'messages',
      icon: 'chatbubbles',
      labelKey: 'messages.title',
      useBadgeCount: useUnreadTotal,
    },
  ],
  screens: [{ name: 'Thread', component: Thread, path: 'messages/:with' }],
};
