import type { Tier } from '@relevo/domain/reputation';
import { rolesOf, type RoleId } from '@relevo/domain/roles';
import { resolveShiftRange, type ShiftRange } from '@relevo/domain/shift-schedule';
import { deriveInteger, deriveItem, deriveUuid } from './deterministic';
import { SHIFT_TEMPLATES, type ShiftHours } from './shift-templates';
import type { SiteDefinition } from './site-catalog';
import { getSiteId } from './sites';

const POSTING_PERCENT = 60;
const HEADCOUNTS = [1, 2, 3, 4, 4, 6, 8];
const MIN_TIERS: Tier[] = ['new', 'new', 'new', 'new', 'new', 'new', 'new', 'trusted', 'trusted', 'top'];
const RATE_STEPS_CENTS = [0, 0, 50, 100, 150];
const TIER_PREMIUM_CENTS: Record<Tier, number> = { new: 0, trusted: 250, top: 500 };

export interface ShiftPlan extends ShiftRange {
  id: string;
  siteId: string;
  roleId: RoleId;
  breakMin: number;
  rateCents: number;
  headcount: number;
  minTier: Tier;
  dressCode: string;
  instructions: string;
}

interface ShiftSpec {
  /** The same `series`, `site`, `roleId` and `date` always give the same shift id. */
  series: string;
  site: SiteDefinition;
  roleId: RoleId;
  date: string;
  headcount: number;
  hours?: ShiftHours;
}

export function planShift({ series, site, roleId, date, headcount, hours }: ShiftSpec): ShiftPlan {
  const { hours: defaultHours, breakMin, rateCents, dressCode, instructions } = SHIFT_TEMPLATES[roleId];
  const siteId = getSiteId(site);
  const id = deriveUuid(`${series} ${siteId} ${roleId} ${date}`);
  const range = resolveShiftRange({ ...(hours ?? defaultHours), date, breakMin }, site.timeZone);
  return {
    id,
    siteId,
    roleId,
    ...range,
    breakMin,
    rateCents,
    headcount,
    minTier: 'new',
    dressCode,
    instructions,
  };
}

/** Plans the shifts of one site and date that no sample worker books. */
export function planOpenShifts(site: SiteDefinition, date: string): ShiftPlan[] {
  const plans: ShiftPlan[] = [];
  for (const roleId of rolesOf(site.industry)) {
    const key = `${site.address} ${roleId} ${date}`;
    if (deriveInteger(`posted ${key}`, 100) >= POSTING_PERCENT) continue;

    const template = SHIFT_TEMPLATES[roleId];
    const hours = deriveItem(`hours ${key}`, [template.hours, template.alternateHours]);
    const headcount = deriveItem(`headcount ${key}`, HEADCOUNTS);
    const minTier = deriveItem(`tier ${key}`, MIN_TIERS);
    const rateCents =
      template.rateCents + deriveItem(`rate ${key}`, RATE_STEPS_CENTS) + TIER_PREMIUM_CENTS[minTier];
    plans.push({
      ...planShift({ series: 'open', site, roleId, date, headcount, hours }),
      minTier,
      rateCents,
    });
  }
  return plans;
}
