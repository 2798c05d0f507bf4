import { FACILITIES_CRITERIA } from './role-criteria/facilities';
import { HOSPITALITY_CRITERIA } from './role-criteria/hospitality';
import { WAREHOUSE_CRITERIA } from './role-criteria/warehouse';
import type { RoleId } from './roles';
import type { Wording } from './wording';

interface RoleCriteria {
  requirements: Wording[];
  minDocumentCount: number;
  documentHint: Wording;
  /** Stored answers are keyed by `id`, so an `id` must never be reused for a different question. */
  questions: { id: string; text: Wording }[];
}

export const ROLE_CRITERIA: Record<RoleId, RoleCriteria> = {
  ...WAREHOUSE_CRITERIA,
  ...HOSPITALITY_CRITERIA,
  ...FACILITIES_CRITERIA,
};
