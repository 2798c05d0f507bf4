import type { Locale } from '@relevo/domain/wording';
import { useEffect } from 'react';
import { useOffline } from '@/state/connection';
import { useLanguage } from '@/state/language';
import { queryClient } from '@/state/query-client';
import { useUpdateProfile } from './useUpdateProfile';

/** Saves a language chosen on this device to the account. Without such a choice, applies `accountLocale`. */
export function useLanguageSync(accountLocale: Locale | undefined): void {
  const { locale, unsaved } = useLanguage();
  const isOffline = useOffline();
  const { mutate: updateProfile } = useUpdateProfile();

  // After a failure `unsaved` stays true, so the save runs again on reconnect or at the next start.
  useEffect(() => {
    if (!unsaved || isOffline) return;
    // A per-call callback runs only for the latest call, so an older save cannot clear a newer choice.
    updateProfile({ locale }, { onSuccess: () => useLanguage.setState({ unsaved: false }) });
  }, [locale, unsaved, isOffline, updateProfile]);

  useEffect(() => {
    if (accountLocale && !useLanguage.getState().unsaved) useLanguage.setState({ locale: accountLocale });
  }, [accountLocale]);

  // Cached responses contain text that the server localized for the previous language.
  useEffect(
    () =>
      useLanguage.subscribe((current, previous) => {
        if (current.locale !== previous.locale) void queryClient.invalidateQueries();
      }),
    [],
  );
}
