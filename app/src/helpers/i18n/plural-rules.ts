// Hermes has no Intl.PluralRules, and i18next would silently use English plurals.
import 'intl-pluralrules';
