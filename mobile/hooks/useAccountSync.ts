import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchMe } from '@/services/profile.service';
import { refreshUser } from '@/state/session';
import { useLanguageSync } from './useLanguageSync';

/** Synchronizes the persisted user and the app's language with GET /me. */
export function useAccountSync(): void {
  const { data: user } = useQuery({ queryKey: ['me'], queryFn: fetchMe });
  useEffect(() => {
    if (user) refreshUser(user);
  }, [user]);
  useLanguageSync(user?.locale);
}
