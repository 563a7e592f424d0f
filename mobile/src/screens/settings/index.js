import { AddAddress } from './AddAddress';
import { Credits } from './Credits';
import { Devices } from './Devices';
import { FamilySettings } from './FamilySettings';
import { AddMember } from './household/AddMember';
import { ManagedMember } from './household/ManagedMember';
import { PairingCode } from './household/PairingCode';
import { NameThisDevice } from './NameThisDevice';
import { Plan } from './Plan';
import { Preferences } from './Preferences';
import { Profile } from './Profile';
import { SignInLink } from './SignInLink';
import { TierLapse } from './TierLapse';
import { UnfinishedPurchases } from './UnfinishedPurchases';

export const area = {
  tabs: [{ name: 'Preferences', component: Preferences, path: 'settings', labelKey: 'settings.title' }],
  screens: [
    { name: 'Profile', component: Profile, path: 'settings/profile' },
    { name: 'FamilySettings', component: FamilySettings, path: 'settings/family' },
    { name: 'AddMember', component: AddMember, path: 'settings/family/add' },
    { name: 'ManagedMember', component: ManagedMember, path: 'settings/members/:memberId' },
    { name: 'PairingCode', component: PairingCode, path: 'settings/members/:memberId/pairing' },
    { name: 'Devices', component: Devices, path: 'settings/devices' },
    { name: 'AddAddress', component: AddAddress, path: 'settings/address' },
    { name: 'Credits', component: Credits, path: 'settings/credits' },
    { name: 'Plan', component: Plan, path: 'plan' },
    { name: 'SignInLink', component: SignInLink, path: 'sign-in-link', when: 'any' },
  ],
  Runtime: [UnfinishedPurchases, TierLapse, NameThisDevice],
};
