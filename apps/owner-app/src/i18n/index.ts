import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { account } from './en/account';
import { booking } from './en/booking';
import { clinics } from './en/clinics';
import { common } from './en/common';
import { home } from './en/home';
import { payments } from './en/payments';
import { pets } from './en/pets';
import { signIn } from './en/sign-in';
import { visits } from './en/visits';

const english = {
  account,
  booking,
  clinics,
  common,
  home,
  payments,
  pets,
  signIn,
  visits,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** For text made outside a component. Components use `useTranslation`. */
export const translator = createInstance();

void translator.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // Text is never parsed as markup here, so escaping would only garble names.
  interpolation: { escapeValue: false },
});
