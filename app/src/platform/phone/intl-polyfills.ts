// Hermes lacks Intl.PluralRules, which Lingui's plurals need. That polyfill needs Intl.Locale.
// The `-force` variants skip feature detection, which is slow on Android.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
