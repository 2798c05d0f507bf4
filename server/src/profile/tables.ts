import type { Tier } from '@relevo/domain/reputation';
import type { Locale } from '@relevo/domain/wording';
import type { Generated, Selectable } from 'kysely';

export interface ProfileTables {
  users: {
    id: Generated<string>;
    authId: string;
    isOps: Generated<boolean>;
    name: string | null;
    dob: string | null;
    postcode: string | null;
    town: string | null;
    lat: number | null;
    lng: number | null;
    radiusKm: Generated<number>;
    payoutEmail: string | null;
    locale: Generated<Locale>;
    weekMask: Generated<number>;
    shiftAlerts: Generated<boolean>;
    reliability: Generated<number>;
    tier: Generated<Tier>;
    ratingSum: Generated<number>;
    ratingCount: Generated<number>;
    completedCount: Generated<number>;
    deletionRequestedAt: Date | null;
    anonymisedAt: Date | null;
    createdAt: Date;
  };
}

export type UserRow = Selectable<ProfileTables['users']>;
