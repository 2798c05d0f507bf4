import { preferredLocale, type Locale } from '@relevo/domain/wording';
import { getDeviceLanguageTags } from '@/device/languages';
import { savedStore } from './stores';

export const useLanguage = savedStore('language', {
  locale: preferredLocale(getDeviceLanguageTags()),
  /** Chosen on this device and not yet saved to the account. */
  unsaved: false,
});

export function chooseLanguage(locale: Locale): void {
  useLanguage.setState({ locale, unsaved: true });
}
