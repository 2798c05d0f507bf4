import { registerAccountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { authSweeps } from './auth/sweeps';
import { registerBookingRoutes } from './bookings/routes';
import { registerDeletionRoutes } from './deletion/routes';
import { deletionSweeps } from './deletion/sweeps';
import { registerDeskRoutes } from './desk/routes';
import { deskSweeps } from './desk/sweeps';
import { registerFeedRoutes } from './feed/routes';
import { registerHistoryRoutes } from './history/routes';
import { healthRoutes } from './http/health';
import { registerOpenApiRoutes } from './http/openapi';
import type { Routes } from './http/routes';
import type { Sweep } from './jobs/sweep';
import { registerNoticeRoutes } from './notices/routes';
import { noticeSweeps } from './notices/sweeps';
import { registerPayoutRoutes } from './payouts/routes';
import { payoutSweeps } from './payouts/sweeps';
import { registerProfileRoutes } from './profile/routes';
import { registerReputationRoutes } from './reputation/routes';
import { registerReviewRoutes } from './reviews/routes';
import { registerRoleRoutes } from './roles/routes';
import { registerShiftRoutes } from './shifts/routes';
import { registerSiteRoutes } from './sites/routes';
import { registerTimesheetRoutes } from './timesheets/routes';
import { timesheetSweeps } from './timesheets/sweeps';
import { registerAttendanceRoutes } from './timesheets/worker-routes';
import { registerWaitlistRoutes } from './waitlist/routes';
import { waitlistSweeps } from './waitlist/sweeps';
import { registerWorkerRoutes } from './workers/routes';

export const ROUTES: Routes[] = [
  healthRoutes,
  registerOpenApiRoutes,
  authRoutes,
  registerAccountRoutes,
  registerProfileRoutes,
  registerRoleRoutes,
  registerFeedRoutes,
  registerSiteRoutes,
  registerShiftRoutes,
  registerBookingRoutes,
  registerWaitlistRoutes,
  registerNoticeRoutes,
  registerAttendanceRoutes,
  registerTimesheetRoutes,
  registerReputationRoutes,
  registerPayoutRoutes,
  registerDeletionRoutes,
  registerDeskRoutes,
  registerWorkerRoutes,
  registerReviewRoutes,
  registerHistoryRoutes,
];

export const SWEEPS: Sweep[] = [
  ...authSweeps,
  ...waitlistSweeps,
  ...noticeSweeps,
  ...timesheetSweeps,
  ...payoutSweeps,
  ...deletionSweeps,
  ...deskSweeps,
];
