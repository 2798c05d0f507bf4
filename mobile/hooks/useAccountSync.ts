import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchMe } from '@/services/profile.service';
import { refreshUser } from '@/state/session';

/** Keeps the saved copy of the signed-in user in step with the server's. */
export function useAccountSync(): void {
  const { data: user } = useQuery({ queryKey: ['me'], queryFn: fetchMe });
  useEffect(() => {
    if (user) refreshUser(user);
  }, [user]);
}
