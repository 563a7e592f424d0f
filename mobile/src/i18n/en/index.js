import { alerts } from './alerts';
import { badges } from './badges';
import { checkIns } from './checkIns';
import { common } from './common';
import { contact } from './contact';
import { entries } from './entries';
import { household } from './household';
import { map } from './map';
import { messages } from './messages';
import { onboarding } from './onboarding';
import { places } from './places';
import { plan } from './plan';
import { route } from './route';
import { settings } from './settings';
import { sharing } from './sharing';
import { spots } from './spots';
import { status } from './status';

export const en = {
  alerts,
  badges,
  checkIns,
  common,
  contact,
  entries,
  household,
  map,
  messages,
  onboarding,
  places,
  plan,
  route,
  settings,
  sharing,
  spots,
  status,
};
