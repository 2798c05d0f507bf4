import type { PostcodeLocation } from '@relevo/domain/api/profile';
import { validatePostcode } from '@relevo/domain/fields/profile';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchPostcode } from '@/services/profile.service';

/** `data` is undefined until `text` is a complete ZIP code, and null when that code is unknown. */
export function usePostcodeLookup(text: string): UseQueryResult<PostcodeLocation | null> {
  const result = validatePostcode(text);
  const postcode = result.ok ? result.value : undefined;
  return useQuery({
    queryKey: ['fixed', 'postcode', postcode],
    queryFn: postcode ? () => fetchPostcode(postcode) : skipToken,
    staleTime: Infinity,
  });
}
