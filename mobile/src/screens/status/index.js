import { MemberDetail } from './MemberDetail';
import { Status } from './Status';

export const area = {
  tabs: [{ name: 'Status', component: Status, path: 'status', icon: 'people', labelKey: 'status.title' }],
  screens: [{ name: 'MemberDetail', component: MemberDetail, path: 'members/:memberId' }],
};
