import { i18n } from '../i18n';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export function formatNumber(value) {
  return value.toLocaleString(i18n.language, { maximumFractionDigits: 1 });
}

export function formatFileSize(sizeBytes) {
  if (sizeBytes >= BYTES_PER_MEGABYTE) {
    return i18n.t('units.megabytes', { size: formatNumber(sizeBytes / BYTES_PER_MEGABYTE) });
  }
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return i18n.t('units.kilobytes', { size: formatNumber(kilobytes) });
}
