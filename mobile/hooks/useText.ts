import type { Locale } from '@relevo/domain/wording';
import { translators, type Translate } from '@/locales';
import { ApiError } from '@/services/api-error';
import { useLanguage } from '@/state/language';

interface Wordsmith {
  locale: Locale;
  t: Translate;
  /** The server's own words for a refusal, or ours when it gave none. */
  explain: (error: unknown) => string;
}

function wordsmith(locale: Locale): Wordsmith {
  const t = translators[locale];
  function explain(error: unknown): string {
    if (!(error instanceof ApiError)) return t('common.error.unexpected');
    if (error.status !== 0) return error.message;
    return t(error.code === 'timeout' ? 'common.error.timeout' : 'common.error.unreachable');
  }
  return { locale, t, explain };
}

const WORDSMITHS: Record<Locale, Wordsmith> = { en: wordsmith('en'), es: wordsmith('es') };

export const useText = (): Wordsmith => WORDSMITHS[useLanguage(({ locale }) => locale)];
