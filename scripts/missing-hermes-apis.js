// Built-ins that Node and Chromium have, but that Hermes 250829098 with the polyfills of React Native
// and Expo does not have on both platforms. ESLint forbids them in src/.
module.exports = {
  globals: ['FinalizationRegistry', 'Iterator', 'SharedArrayBuffer', 'Temporal', 'WebAssembly'],
  staticMembers: {
    Array: ['fromAsync'],
    Error: ['isError'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['try', 'withResolvers'],
  },
  methods: [
    'difference',
    'formatRangeToParts',
    'intersection',
    'isDisjointFrom',
    'isSubsetOf',
    'isSupersetOf',
    'isWellFormed',
    'symmetricDifference',
    'toSorted',
    'toWellFormed',
    'union',
  ],
};
