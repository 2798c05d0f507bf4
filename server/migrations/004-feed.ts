export default `
-- The columns after id do not affect the order. As keys, they are filtered inside the index scan.
create index shifts_feed on shifts (cell, role_id, start_at, id, lat, lng, min_tier)
  include (rate_cents, local_date, week_mask)
  where status = 'open';

-- While all shifts share one cell and role, sampled statistics make the planner prefer another index,
-- which it then scans in full for every cell and role that has no shifts.
alter table shifts alter cell set (n_distinct = 100), alter role_id set (n_distinct = 10);
`;
