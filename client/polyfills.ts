// Hermes lacks Intl.Locale and Intl.PluralRules (i18next's plurals), and its Intl.DateTimeFormat cannot
// report the UTC offsets that @date-fns/tz reads. Import this module before any other.
import "@formatjs/intl-locale/polyfill.js";
import "intl-pluralrules";
import "@formatjs/intl-datetimeformat/polyfill.js";
// date-fns formats every date that users see, and offsets need no language, so the
// root locale ("und") is enough. Its data is half the size of English.
import "@formatjs/intl-datetimeformat/locale-data/und.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
