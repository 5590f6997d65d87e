import { createInstance } from 'i18next';
import { TEXTS } from './text/index.js';

/** Each language under its own name. */
export const LANGUAGES = { id: 'Bahasa Indonesia', en: 'English' };

export const pickLanguage = ([phoneLanguage]) => (phoneLanguage in LANGUAGES ? phoneLanguage : 'id');

export const i18n = createInstance();
// Values go into native text and messages, never into HTML.
i18n.init({ lng: 'id', resources: {}, interpolation: { escapeValue: false } });
for (const text of TEXTS) {
  for (const language of Object.keys(LANGUAGES))
    i18n.addResourceBundle(language, 'translation', text[language], true);
}
