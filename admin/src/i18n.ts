import {commonTexts} from '@physio/client';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import office from './en.json';

const en = {office, common: commonTexts};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: ['office', 'common'];
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'office',
  resources: {en},
  initAsync: false,
  // React escapes what it renders.
  interpolation: {escapeValue: false},
});
