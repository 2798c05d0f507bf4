import type { Kysely } from 'kysely';
import type { AuthTables } from '../auth/tables';
import type { BookingTables } from '../bookings/tables';
import type { DeskTables } from '../desk/tables';
import type { NoticeTables } from '../notices/tables';
import type { PayoutTables } from '../payouts/tables';
import type { ProfileTables } from '../profile/tables';
import type { ReputationTables } from '../reputation/tables';
import type { ReviewTables } from '../reviews/tables';
import type { RoleTables } from '../roles/tables';
import type { ShiftTables } from '../shifts/tables';

export interface Tables
  extends
    AuthTables,
    ProfileTables,
    RoleTables,
    ShiftTables,
    BookingTables,
    NoticeTables,
    ReputationTables,
    ReviewTables,
    PayoutTables,
    DeskTables {}

export type Db = Kysely<Tables>;
