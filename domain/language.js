import 'intl-pluralrules';
import { i18n } from '@lingui/core';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { pl } from 'date-fns/locale/pl';
import germanCatalog from '../locales/de.json';
import englishCatalog from '../locales/en.json';
import frenchCatalog from '../locales/fr.json';
import polishCatalog from '../locales/pl.json';

const DEFAULT_LANGUAGE = 'en';

/** The language preference that follows the phone. */
export const AUTOMATIC_LANGUAGE = 'automatic';

/** Each language by its code. `name` is its own name, and `dayPattern` a date-fns pattern. */
export const LANGUAGES = {
  en: {
    name: 'English',
    numberLocale: 'en-GB',
    dateLocale: enUS,
    dayPattern: 'd',
    messages: englishCatalog.messages,
  },
  de: {
    name: 'Deutsch',
    numberLocale: 'de-DE',
    dateLocale: de,
    dayPattern: 'd.',
    messages: germanCatalog.messages,
  },
  fr: {
    name: 'Français',
    numberLocale: 'fr-FR',
    dateLocale: fr,
    dayPattern: 'd',
    messages: frenchCatalog.messages,
  },
  pl: {
    name: 'Polski',
    numberLocale: 'pl-PL',
    dateLocale: pl,
    dayPattern: 'd',
    messages: polishCatalog.messages,
  },
};

/** Returns the chosen language, or else the first of `phoneLanguages` that the app has. */
export const resolveLanguage = (preference, phoneLanguages) =>
  [preference, ...phoneLanguages].find((language) => language in LANGUAGES) ?? DEFAULT_LANGUAGE;

/** Makes `language`, a key of LANGUAGES, that of every message, date and number from now on. */
export const activateLanguage = (language) =>
  i18n.loadAndActivate({
    locale: language,
    locales: [LANGUAGES[language].numberLocale],
    messages: LANGUAGES[language].messages,
  });

export const getActiveLanguage = () => i18n.locale;

activateLanguage(DEFAULT_LANGUAGE);
