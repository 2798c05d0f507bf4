import { SUMMARY_COUNT_LIMIT } from '@relevo/domain/ops-today';

export function formatCappedCount(count: number): string {
  return count < SUMMARY_COUNT_LIMIT ? String(count) : `${SUMMARY_COUNT_LIMIT - 1}+`;
}
