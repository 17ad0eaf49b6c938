import { getFieldConstraints } from '../../api/fieldRules';
import { i18n } from '../../i18n';
import { formatDecimal } from '../../utils/numbers';

const AMOUNT_PATTERN = new RegExp(getFieldConstraints('createProduct', 'price').pattern);
const DIGIT_GROUP_LENGTH = 3;

/** The number pad of an Arabic or Persian phone types digits whose code points end in 0 to 9. */
function normalizeDigits(text) {
  return text.trim().replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16);
}

/** Converts typed text, such as "12,50", to the API's decimal string. Returns null if invalid. */
export function parseAmount(text) {
  const amount = normalizeDigits(text)
    .replace(/[,\u066b]/, '.')
    .replace(/\.$/, '')
    .replace(/^\./, '0.');
  return AMOUNT_PATTERN.test(amount) ? amount : null;
}

/** Returns the non-negative integer in `text`, or null. */
export function parseCount(text) {
  const digits = normalizeDigits(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

function getCurrencyPrecision(currency) {
  const numberFormat = new Intl.NumberFormat('en', { style: 'currency', currency });
  return numberFormat.resolvedOptions().maximumFractionDigits;
}

/** A react-hook-form validator. It refuses "1,200", which would otherwise be saved as 1.20. */
export function validateAmount(text, currency) {
  const amount = parseAmount(text);
  const example = formatDecimal('12.50');
  if (amount === null) {
    return i18n.t('payments:amount.invalid', { example });
  }
  const [, fraction = ''] = amount.split('.');
  const isAmbiguous =
    fraction.length === DIGIT_GROUP_LENGTH && getCurrencyPrecision(currency) < DIGIT_GROUP_LENGTH;
  return !isAmbiguous || i18n.t('payments:amount.ambiguous', { example });
}

/** Builds react-hook-form rules for an integer field from the server's range. */
export function getCountRules(operationId, fieldName) {
  const { minimum, maximum } = getFieldConstraints(operationId, fieldName);
  return {
    validate(text) {
      const count = parseCount(text);
      const isInRange = count !== null && count >= minimum && count <= maximum;
      return isInRange || i18n.t('payments:amount.countOutOfRange', { minimum, maximum });
    },
  };
}
