import type { ShiftPosting } from '@relevo/domain/api/ops-shifts';
import type { Shift } from '@relevo/domain/api/shift';
import { accept } from '@relevo/domain/fields/checked';
import {
  parseRate,
  validateBreakMinutes,
  validateDressCode,
  validateHeadcount,
  validateInstructions,
  validateRoleSelection,
  validateShiftDate,
  validateSiteSelection,
  validateTimeOfDay,
} from '@relevo/domain/fields/shift';
import type { Tier } from '@relevo/domain/reputation';
import type { RoleId } from '@relevo/domain/roles';
import { toLocalSchedule } from '@relevo/domain/shift-edit';
import { useEffect, useEffectEvent } from 'react';
import { useRuledForm, type RuledForm } from './useRuledForm';

/** Field names match the API's, so that a server error appears on its field. Numbers are held as typed. */
export interface ShiftFormValues {
  siteId: string | null;
  roleId: RoleId | null;
  date: string;
  start: string;
  end: string;
  isRepeating: boolean;
  repeatWeekdays: number[];
  repeatUntil: string;
  breakMin: string;
  headcount: string;
  rateCents: string;
  minTier: Tier;
  dressCode: string;
  instructions: string;
}

export const DEFAULT_SHIFT_VALUES: ShiftFormValues = {
  siteId: null,
  roleId: null,
  date: '',
  start: '09:00',
  end: '17:00',
  isRepeating: false,
  repeatWeekdays: [1, 2, 3, 4, 5, 6, 7],
  repeatUntil: '',
  breakMin: '30',
  headcount: '1',
  rateCents: '',
  minTier: 'new',
  dressCode: '',
  instructions: '',
};

export function toShiftFormValues(shift: Shift): ShiftFormValues {
  return {
    ...DEFAULT_SHIFT_VALUES,
    ...toLocalSchedule(shift),
    siteId: shift.siteId,
    roleId: shift.roleId,
    breakMin: String(shift.breakMin),
    headcount: String(shift.headcount),
    rateCents: (shift.rateCents / 100).toFixed(2),
    minTier: shift.minTier,
    dressCode: shift.dressCode,
    instructions: shift.instructions,
  };
}

const FIELD_RULES = {
  siteId: validateSiteSelection,
  roleId: validateRoleSelection,
  date: validateShiftDate,
  start: validateTimeOfDay,
  end: validateTimeOfDay,
  repeatUntil: (date: string, { isRepeating }: ShiftFormValues) =>
    isRepeating ? validateShiftDate(date) : accept(date),
  breakMin: (text: string) => validateBreakMinutes(Number(text)),
  headcount: (text: string) => validateHeadcount(Number(text)),
  rateCents: parseRate,
  dressCode: validateDressCode,
  instructions: validateInstructions,
};

interface ShiftFormOptions {
  defaults: ShiftFormValues;
  /** Selected whenever it changes, which it does when the user returns from adding a site. */
  siteId: string | undefined;
  onSubmit: (posting: ShiftPosting) => Promise<void>;
}

export function useShiftForm({ defaults, siteId, onSubmit }: ShiftFormOptions): RuledForm<ShiftFormValues> {
  const form = useRuledForm({
    defaults: { ...defaults, siteId: siteId ?? defaults.siteId },
    rules: FIELD_RULES,
    onSubmit: ({ isRepeating, repeatWeekdays, repeatUntil, ...fields }) =>
      onSubmit(isRepeating ? { ...fields, repeatWeekdays, repeatUntil } : fields),
  });
  const selectSite = useEffectEvent((selectedId: string) => form.field('siteId').onChange(selectedId));
  useEffect(() => {
    if (siteId) selectSite(siteId);
  }, [siteId]);
  return form;
}
