import type { Locale } from '@relevo/domain/wording';
import { I18n } from 'i18n-js';
import { en } from './en';
import type { enOps } from './en/ops';
import { es } from './es';
import type { KeysOf, Translation } from './translation';

type TextKey = KeysOf<typeof en & typeof enOps>;
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

export const i18n = new I18n();
// Assigned directly, because the constructor would deep-copy every string at start-up.
i18n.translations = { en, es } satisfies Record<Locale, Translation<typeof en>>;

const translator =
  (locale: Locale): Translate =>
  (key, values) =>
    i18n.t(key, { ...values, locale });

export const translators: Record<Locale, Translate> = { en: translator('en'), es: translator('es') };
