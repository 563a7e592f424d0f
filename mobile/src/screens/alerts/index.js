import { useAlertChoices } from '../../api/alertChoices';
import { useInbox } from '../../api/notifications';
import { AlertSettings } from './AlertSettings';
import { MemberAlerts, SpotAlerts } from './CrossingScreens';
import { InboxScreen } from './InboxScreen';
import { useAlerts } from './useAlerts';

function Runtime() {
  useAlerts();
  // Kept current, so that they can be read offline.
  useInbox();
  useAlertChoices();
  return null;
}

export const area = {
  screens: [
    { name: 'Inbox', component: InboxScreen, path: 'inbox' },
    { name: 'AlertToggles', component: AlertSettings, path: 'notifications' },
    { name: 'MemberAlerts', component: MemberAlerts, path: 'notifications/members/:memberId' },
    { name: 'SpotAlerts', component: SpotAlerts, path: 'notifications/spots/:spotId' },
  ],
  Runtime,
};
