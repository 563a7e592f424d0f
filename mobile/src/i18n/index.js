import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

// English is the only language. Form errors come from the schemas in rules/, which the server also runs, and not from here.
// Hermes has no Intl.PluralRules. Without it i18next tells "one" from "other", which is all that English needs.
i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export { t } from 'i18next';
