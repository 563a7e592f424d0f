import { Credits } from './Credits';
import { FamilySettings } from './FamilySettings';
import { Plan } from './Plan';
import { Preferences } from './Preferences';
import { Profile } from './Profile';
import { SignInLink } from './SignInLink';
import { UnfinishedPurchases } from './UnfinishedPurchases';

export const area = {
  tabs: [{ name: 'Preferences', component: Preferences, path: 'settings', labelKey: 'settings.title' }],
  screens: [
    { name: 'Profile', component: Profile, path: 'settings/profile' },
    { name: 'FamilySettings', component: FamilySettings, path: 'settings/family' },
    { name: 'Credits', component: Credits, path: 'settings/credits' },
    { name: 'Plan', component: Plan, path: 'plan' },
    { name: 'SignInLink', component: SignInLink, path: 'sign-in-link', when: 'any' },
  ],
  Runtime: UnfinishedPurchases,
};
