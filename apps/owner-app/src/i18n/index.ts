import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { account } from './en/account';
import { addresses } from './en/addresses';
import { booking } from './en/booking';
import { cart } from './en/cart';
import { clinics } from './en/clinics';
import { common } from './en/common';
import { home } from './en/home';
import { invoices } from './en/invoices';
import { membership } from './en/membership';
import { orders } from './en/orders';
import { payments } from './en/payments';
import { pets } from './en/pets';
import { records } from './en/records';
import { reminders } from './en/reminders';
import { shop } from './en/shop';
import { signIn } from './en/sign-in';
import { visits } from './en/visits';

const english = {
  account,
  addresses,
  booking,
  cart,
  clinics,
  common,
  home,
  invoices,
  membership,
  orders,
  payments,
  pets,
  records,
  reminders,
  shop,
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
