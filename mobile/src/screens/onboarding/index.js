import { AccountLoading } from './AccountLoading';
import { CreateFamily } from './CreateFamily';
import { CreateOrJoin } from './CreateOrJoin';
import { SignIn, SignUp } from './Credentials';
import { DropUnusedInvite } from './DropUnusedInvite';
import { InviteLink } from './InviteLink';
import { JoinByCode } from './JoinByCode';
import { PairThisPhone } from './PairThisPhone';
import { Welcome } from './Welcome';

export const area = {
  screens: [
    { name: 'Welcome', component: Welcome, path: 'welcome', when: 'signedOut' },
    { name: 'SignUp', component: SignUp, path: 'sign-up', when: 'signedOut' },
    { name: 'SignIn', component: SignIn, path: 'sign-in', when: 'signedOut' },
    { name: 'AccountLoading', component: AccountLoading, path: 'loading', when: 'arriving' },
    { name: 'CreateOrJoin', component: CreateOrJoin, path: 'start', when: 'noFamily' },
    { name: 'CreateFamily', component: CreateFamily, path: 'start/create', when: 'noFamily' },
    { name: 'JoinByCode', component: JoinByCode, path: 'start/join', when: 'noFamily' },
    { name: 'InviteLink', component: InviteLink, path: 'join', when: 'any' },
    { name: 'PairThisPhone', component: PairThisPhone, path: 'pair', when: 'any' },
  ],
  Runtime: DropUnusedInvite,
};
