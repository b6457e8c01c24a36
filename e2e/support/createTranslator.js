import { setupI18n } from '@lingui/core';
import { generateMessageId } from '@lingui/message-utils/generateMessageId';

/** Returns a function that translates an English `message` with the catalog of `language`. */
export const createTranslator = (language) => {
  const { messages } = require(`../../locales/${language}.json`);
  const i18n = setupI18n({ locale: language, messages: { [language]: messages } });

  return (message, values, context) => i18n._(generateMessageId(message, context), values);
};
