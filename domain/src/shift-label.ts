import type { RoleId } from './roles';

/** What it takes to name a shift in a sentence, in any language. Instants are ISO strings. */
export interface ShiftLabel {
  shiftId: string;
  roleId: RoleId;
  siteName: string;
  timeZone: string;
  startAt: string;
  endAt: string;
}

interface LabelledShift extends Pick<ShiftLabel, 'roleId' | 'startAt' | 'endAt'> {
  id: string;
  site: { name: string; timeZone: string };
}

export const labelOf = ({ id, roleId, site, startAt, endAt }: LabelledShift): ShiftLabel => ({
  shiftId: id,
  roleId,
  siteName: site.name,
  timeZone: site.timeZone,
  startAt,
  endAt,
});
