// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import agenda from './en/agenda.json';
import alerts from './en/alerts.json';
import auth from './en/auth.json';
import blacklist from './en/blacklist.json';
import bot from './en/bot.json';
import business from './en/business.json';
import channels from './en/channels.json';
import chat from './en/chat.json';
import comments from './en/comments.json';
import common from './en/common.json';
import contacts from './en/contacts.json';
import inbox from './en/inbox.json';
import more from './en/more.json';
import orders from './en/orders.json';
import payments from './en/payments.json';
import products from './en/products.json';
import report from './en/report.json';
import search from './en/search.json';
import training from './en/training.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: {
    en: {
      account,
      agenda,
      alerts,
      auth,
      blacklist,
      bot,
      business,
      channels,
      chat,
      comments,
      common,
      contacts,
      inbox,
      more,
      orders,
      payments,
      products,
      report,
      search,
      training,
    },
  },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
