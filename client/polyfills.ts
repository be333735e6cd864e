// Hermes lacks Intl.Locale and Intl.PluralRules (i18next's plurals), and its Intl.DateTimeFormat cannot
// report the UTC offsets that @date-fns/tz reads. Import this module before any other.
import "@formatjs/intl-locale/polyfill.js";
import "intl-pluralrules";
import "@formatjs/intl-datetimeformat/polyfill.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
