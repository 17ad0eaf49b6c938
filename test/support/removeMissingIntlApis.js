// Libraries then take the code paths that they take on Hermes, and the polyfills are exercised.
const { staticMembers } = require('../../scripts/missing-hermes-apis');

for (const name of staticMembers.Intl) {
  delete Intl[name];
}
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;
