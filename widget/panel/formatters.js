const DAY_MS = 24 * 60 * 60 * 1000;

function getStartOfDay(date) {
  return new Date(date).setHours(0, 0, 0, 0);
}

export function isSameDay(firstDate, secondDate) {
  return getStartOfDay(firstDate) === getStartOfDay(secondDate);
}

export function createFormatters(languageTag) {
  const timeFormat = new Intl.DateTimeFormat(languageTag, { timeStyle: 'short' });
  const dateFormat = new Intl.DateTimeFormat(languageTag, { dateStyle: 'medium' });
  const relativeFormat = new Intl.RelativeTimeFormat(languageTag, { numeric: 'auto' });

  return {
    formatTime: (timestamp) => timeFormat.format(new Date(timestamp)),
    formatPercent: (fraction) => fraction.toLocaleString(languageTag, { style: 'percent' }),

    formatDay(timestamp) {
      const dayOffset = Math.round((getStartOfDay(timestamp) - getStartOfDay(Date.now())) / DAY_MS);
      return dayOffset === 0 || dayOffset === -1
        ? relativeFormat.format(dayOffset, 'day')
        : dateFormat.format(new Date(timestamp));
    },

    formatFileSize(sizeBytes) {
      const [value, unit] =
        sizeBytes < 1e6 ? [Math.ceil(sizeBytes / 1e3), 'kilobyte'] : [sizeBytes / 1e6, 'megabyte'];
      return value.toLocaleString(languageTag, { style: 'unit', unit, maximumFractionDigits: 1 });
    },
  };
}
