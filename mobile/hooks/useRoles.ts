import type { Role } from '@relevo/domain/api/verification';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchRoles } from '@/services/verification.service';

/** Every role, with the signed-in worker's verification status. */
export function useRoles(): UseQueryResult<Role[]> {
  return useQuery({ queryKey: ['roles'], queryFn: fetchRoles, meta: { saved: true } });
}
