import * as account from '../screens/account/routes';
import * as agenda from '../screens/agenda/routes';
import * as alerts from '../screens/alerts/routes';
import * as blacklist from '../screens/blacklist/routes';
import * as bot from '../screens/bot/routes';
import * as business from '../screens/business/routes';
import * as channels from '../screens/channels/routes';
import * as chat from '../screens/chat/routes';
import * as comments from '../screens/comments/routes';
import * as contacts from '../screens/contacts/routes';
import * as inbox from '../screens/inbox/routes';
import * as more from '../screens/more/routes';
import * as orders from '../screens/orders/routes';
import * as payments from '../screens/payments/routes';
import * as products from '../screens/products/routes';
import * as report from '../screens/report/routes';
import * as search from '../screens/search/routes';
import * as setup from '../screens/setup/routes';
import * as training from '../screens/training/routes';

/**
 * @typedef {object} Route
 * @property {string} name Unique in the app.
 * @property {() => import('react').ComponentType} getComponent Requires the screen's module, so
 *   that it is evaluated on first use instead of at launch.
 * @property {string | object} [path] The deep link: a pattern or a React Navigation path config.
 * @property {object} [options] Screen options.
 * @property {Function} [getId] Distinguishes instances of the screen by their params.
 */

/** @type {Record<string, Route>} */
export const tabRoutes = {
  inbox: inbox.tabRoute,
  orders: orders.tabRoute,
  bot: bot.tabRoute,
  agenda: agenda.tabRoute,
  more: more.tabRoute,
};

/**
 * Screens that are pushed over the tab bar. They share one stack, so any screen can open any other.
 *
 * @type {Route[]}
 */
export const stackRoutes = [
  inbox,
  chat,
  comments,
  search,
  alerts,
  contacts,
  blacklist,
  orders,
  products,
  payments,
  agenda,
  bot,
  training,
  channels,
  report,
  business,
  setup,
  account,
  more,
].flatMap((area) => area.stackRoutes);
