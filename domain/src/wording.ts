export const LOCALES = ['en', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

/** One sentence in every language, so that a missing translation fails the type check. */
export type Wording = Readonly<Record<Locale, string>>;

export const REGIONAL_LOCALE: Record<Locale, string> = { en: 'en-US', es: 'es-US' };

/** The first language we speak among tags such as "es-MX", in the order given. */
export function preferredLocale(tags: readonly string[]): Locale {
  for (const tag of tags) {
    const language = tag.trim().toLowerCase().split(/[-_;]/)[0];
    const match = LOCALES.find((locale) => locale === language);
    if (match) return match;
  }
  return 'en';
}
