import 'intl-pluralrules';

import { createInstance } from 'i18next';

import auth from './en/auth.json';
import calendar from './en/calendar.json';
import common from './en/common.json';
import editors from './en/editors.json';
import events from './en/events.json';
import exportText from './en/export.json';
import home from './en/home.json';
import ledger from './en/ledger.json';
import payslip from './en/payslip.json';
import planning from './en/planning.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';
import setup from './en/setup.json';
import sync from './en/sync.json';

const translation = {
  auth,
  calendar,
  common,
  editors,
  events,
  export: exportText,
  home,
  ledger,
  payslip,
  planning,
  reminders,
  settings,
  setup,
  sync,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text as text. `skipOnVariables`, on by default, keeps a user's `{{x}}` literal.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
