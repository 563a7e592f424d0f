import { useInbox } from '../../api/notifications';
import { AlertTogglesScreen } from '../alerts/AlertTogglesScreen';
import { ConsentScreen } from './ConsentScreen';
import { InboxScreen } from '../alerts/InboxScreen';
import { useAlerts } from '../alerts/useAlerts';

function Runtime() {
  useAlerts();
  // Kept current, so that it can be read offline.
  useInbox();
  return null;
}

export const area = {
  screens: [
    { name: 'SharingConsent', component: ConsentScreen, path: 'share-location', when: 'consent' },
    { name: 'Inbox', component: InboxScreen, path: 'inbox' },
    { name: 'AlertToggles', component: AlertTogglesScreen, path: 'notifications' },
  ],
  Runtime,
};
