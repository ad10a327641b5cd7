import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { zhHant } from './zhHant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, 'zh-Hant': { translation: zhHant } },
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

export { useTranslation } from 'react-i18next';
export { i18next };
