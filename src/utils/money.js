import { i18n } from '../i18n';
import { formatDecimal } from './numbers';

/** @param {string | number} amount A decimal string, or a number for display only. */
export function formatMoney(amount, currency) {
  // A marketplace can supply any currency text, and Intl throws unless it has three letters.
  if (!/^[a-z]{3}$/i.test(currency ?? '')) {
    return [formatDecimal(String(amount)), currency].filter(Boolean).join(' ');
  }
  return Number(amount).toLocaleString(i18n.language, { style: 'currency', currency });
}
