import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import appointments from './en/appointments.json';
import auth from './en/auth.json';
import billing from './en/billing.json';
import booking from './en/booking.json';
import common from './en/common.json';
import practice from './en/practice.json';
import queue from './en/queue.json';
import records from './en/records.json';
import today from './en/today.json';
import uploads from './en/uploads.json';

const translation = {
  account,
  appointments,
  auth,
  billing,
  booking,
  common,
  practice,
  queue,
  records,
  today,
  uploads,
  // One message per API error code; `getErrorMessage` fails to compile without it.
  errors: {
    ...account.errors,
    ...appointments.errors,
    ...auth.errors,
    ...billing.errors,
    ...common.errors,
    ...practice.errors,
    ...queue.errors,
    ...records.errors,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const { t } = i18next;
