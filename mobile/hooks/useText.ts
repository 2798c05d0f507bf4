import type { Locale } from '@relevo/domain/wording';
import { translators, type Translate } from '@/locales';
import { ApiError } from '@/services/api-error';
import { useLanguage } from '@/state/language';

interface TextHelpers {
  locale: Locale;
  t: Translate;
  /** The server's own words for a refusal, or ours when it gave none. */
  explain: (error: unknown) => string;
  /** `name` is null after anonymisation. */
  formatUserName: (name: string | null) => string;
}

function createTextHelpers(locale: Locale): TextHelpers {
  const t = translators[locale];
  function explain(error: unknown): string {
    if (!(error instanceof ApiError)) return t('common.error.unexpected');
    if (error.status !== 0) return error.message;
    return t(error.code === 'timeout' ? 'common.error.timeout' : 'common.error.unreachable');
  }
  function formatUserName(name: string | null): string {
    return name ?? t('common.deletedWorker');
  }
  return { locale, t, explain, formatUserName };
}

const HELPERS_BY_LOCALE: Record<Locale, TextHelpers> = {
  en: createTextHelpers('en'),
  es: createTextHelpers('es'),
};

export const useText = (): TextHelpers => HELPERS_BY_LOCALE[useLanguage(({ locale }) => locale)];
