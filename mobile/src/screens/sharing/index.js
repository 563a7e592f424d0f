import { ConsentScreen } from './ConsentScreen';

export const area = {
  screens: [{ name: 'SharingConsent', component: ConsentScreen, path: 'share-location', when: 'consent' }],
};
