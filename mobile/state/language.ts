import { preferredLocale, type Locale } from '@relevo/domain/wording';
import { getLocales } from 'expo-localization';
import { savedStore } from './stores';

export const useLanguage = savedStore('language', {
  locale: preferredLocale(getLocales().map(({ languageTag }) => languageTag)),
  /** Chosen on this device and not yet saved to the account. */
  unsaved: false,
});

export function chooseLanguage(locale: Locale): void {
  useLanguage.setState({ locale, unsaved: true });
}
