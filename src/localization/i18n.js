import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en.json';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  // Text components render no markup, so values need no HTML escaping.
  interpolation: { escapeValue: false },
});
