import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { chooseLanguage } from '@/state/language';
import { Field } from '../form/Field';
import { Segmented } from '../form/Segmented';

// Endonyms, so that each option is readable whichever locale is active.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;

/** A labelled field. The choice applies immediately, and `useLanguageSync` saves it to the account. */
export function LanguageSwitch(): ReactNode {
  const { t, locale } = useText();
  return (
    <Field label={t('common.language')}>
      <Segmented
        label={t('common.language')}
        options={LANGUAGE_OPTIONS}
        value={locale}
        onChange={chooseLanguage}
      />
    </Field>
  );
}
