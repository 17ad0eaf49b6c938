import { i18n } from '../i18n';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export function formatNumber(value) {
  return value.toLocaleString(i18n.language, { maximumFractionDigits: 1 });
}

/** Formats `share`, where 1 is 100%, as a whole percentage. */
export function formatPercent(share) {
  return share.toLocaleString(i18n.language, { style: 'percent' });
}

/** Formats a decimal string without grouping, as a field needs: "1200.50" is "1200,50" in es-AR. */
export function formatDecimal(decimal) {
  const decimalSeparator = formatNumber(1.5).charAt(1);
  return decimal.replace('.', decimalSeparator);
}

export function formatFileSize(sizeBytes) {
  if (sizeBytes >= BYTES_PER_MEGABYTE) {
    return i18n.t('formats:fileSize.megabytes', {
      size: formatNumber(sizeBytes / BYTES_PER_MEGABYTE),
    });
  }
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return i18n.t('formats:fileSize.kilobytes', { size: formatNumber(kilobytes) });
}
