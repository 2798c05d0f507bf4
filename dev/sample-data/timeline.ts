import { daysBetween } from '@relevo/domain/calendar-date';
import { siteDate } from '@relevo/domain/site-time';
import { shifted } from '@relevo/domain/time';
import type { Context } from '@relevo/server/context';
import { transact } from '@relevo/server/db/transaction';
import { findUserId } from './accounts';
import { ACTIONS } from './actions';
import { planAssignments, type Assignment } from './assignments';
import { listDates } from './dates';
import { DISPATCHER_CONTACT } from './people';
import { replayEvent, type SampleEvent } from './replay';
import { SCENARIO_LEAD_DAYS, SCENARIO_TRAIL_DAYS, SCENARIOS } from './scenarios';
import { insertMissingShifts } from './shifts';
import { DEPOT_SITE } from './site-catalog';
import { loadTimelineState, saveReplayedThrough, type TimelineState } from './state';

const INITIAL_HISTORY_DAYS = 42;

const getLocalDate = (instant: Date): string => siteDate(instant, DEPOT_SITE.timeZone);

/** The dates whose scenarios can be in progress at `instant`. */
const listActiveDates = (instant: Date): string[] =>
  listDates(getLocalDate(instant), -SCENARIO_TRAIL_DAYS, SCENARIO_LEAD_DAYS);

/** After a long gap, the dates in the middle are skipped, which bounds the start-up time. */
function listReplayDates({ firstStartedAt, replayedThrough }: TimelineState, now: Date): string[] {
  const isFirstReplay = replayedThrough < firstStartedAt;
  const earlierDates = isFirstReplay
    ? listDates(getLocalDate(firstStartedAt), -INITIAL_HISTORY_DAYS, 0)
    : listActiveDates(replayedThrough);
  return [...new Set([...earlierDates, ...listActiveDates(now)])];
}

function listEvents({ worker, shift, scenario, rating }: Assignment, dispatcherId: string): SampleEvent[] {
  return SCENARIOS[scenario].map(({ anchor, offsetMs, action }) => ({
    occursAt: shifted(shift[anchor], offsetMs),
    async run(ctx) {
      const userId = await findUserId(ctx.db, worker.contact);
      await ACTIONS[action](ctx, { userId, shiftId: shift.id, dispatcherId, rating });
    },
  }));
}

/** Replays, in order and once each, the sample workers' events that have become due since the previous call. */
export async function advanceTimeline(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const state = await loadTimelineState(ctx.db, now);
  const firstDate = getLocalDate(state.firstStartedAt);
  const assignments = listReplayDates(state, now).flatMap((date) =>
    planAssignments(date, daysBetween(firstDate, date)),
  );
  const shifts = new Set(assignments.map((assignment) => assignment.shift));
  await transact(ctx, (tx) => insertMissingShifts(tx, [...shifts]));

  const dispatcherId = await findUserId(ctx.db, DISPATCHER_CONTACT);
  const dueEvents = assignments
    .flatMap((assignment) => listEvents(assignment, dispatcherId))
    .filter(({ occursAt }) => occursAt > state.replayedThrough && occursAt <= now)
    .sort((first, second) => first.occursAt.getTime() - second.occursAt.getTime());
  for (const event of dueEvents) await replayEvent(ctx, event);
  await saveReplayedThrough(ctx.db, now);
}
