// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import academy from './en/academy.json';
import atelier from './en/atelier.json';
import auth from './en/auth.json';
import catalog from './en/catalog.json';
import chat from './en/chat.json';
import common from './en/common.json';
import home from './en/home.json';
import moderation from './en/moderation.json';
import network from './en/network.json';
import notifications from './en/notifications.json';
import orders from './en/orders.json';
import plans from './en/plans.json';
import products from './en/products.json';
import quotes from './en/quotes.json';
import sales from './en/sales.json';
import settings from './en/settings.json';
import supplies from './en/supplies.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  resources: {
    en: {
      academy,
      atelier,
      auth,
      catalog,
      chat,
      common,
      home,
      moderation,
      network,
      notifications,
      orders,
      plans,
      products,
      quotes,
      sales,
      settings,
      supplies,
    },
  },
  initAsync: false,
  // React renders values as text, and a member's text must not be read as `$t(key)`.
  interpolation: { escapeValue: false, skipOnVariables: true },
  saveMissing: __DEV__,
  missingKeyHandler: (languages, namespace, key) =>
    console.error(`Missing translation: namespace=${namespace} key=${key}`),
});
