import type { Tier } from '@relevo/domain/reputation';
import type { RoleId } from '@relevo/domain/roles';
import type { ShiftStatus } from '@relevo/domain/statuses';
import type { Generated, Selectable } from 'kysely';

export interface ShiftTables {
  sites: {
    id: Generated<string>;
    name: string;
    address: string;
    areaLabel: string;
    lat: number;
    lng: number;
    timeZone: string;
    instructions: Generated<string>;
    archivedAt: Date | null;
  };
  shifts: {
    id: Generated<string>;
    siteId: string;
    roleId: RoleId;
    startAt: Date;
    endAt: Date;
    breakMin: number;
    rateCents: number;
    headcount: number;
    bookedCount: Generated<number>;
    minTier: Tier;
    status: Generated<ShiftStatus>;
    dressCode: Generated<string>;
    instructions: Generated<string>;
    postedBy: string;
    createdAt: Date;
    version: Generated<number>;
    revision: Generated<number>;
    lat: number;
    lng: number;
    cell: number;
    localDate: string;
    weekMask: number;
  };
  shiftPostings: { postedBy: string; idempotencyKey: string; requestHash: string; shiftIds: string[] };
}

export type ShiftRow = Selectable<ShiftTables['shifts']>;
export type SiteRow = Selectable<ShiftTables['sites']>;
