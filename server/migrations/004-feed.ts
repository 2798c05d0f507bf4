export default `
-- The columns after id do not affect the order. As keys, they are filtered inside the index scan.
create index shifts_feed on shifts (cell, role_id, start_at, id, lat, lng, min_tier)
  include (rate_cents, local_date, week_mask)
  where status = 'open';
`;
