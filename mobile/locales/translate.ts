import { I18n } from 'i18n-js';
import en from './en.json';
import es from './es.json';

const translations = { en, es };

export type Language = keyof typeof translations;

/** The dotted paths of `Messages` that end at a string or at a set of plural forms. */
type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { other: string }
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

export type MessageKey = MessagePath<typeof en>;

export type MessageValues = Record<string, string | number>;

export type Translate = (key: MessageKey, values?: MessageValues) => string;

export function isLanguage(code: string): code is Language {
  return Object.keys(translations).includes(code);
}

export function createTranslate(language: Language): Translate {
  const i18n = new I18n(translations, { locale: language });
  return (key, values) => i18n.t(key, values);
}
