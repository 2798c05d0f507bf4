export default `
create index shifts_feed on shifts (cell, role_id, start_at, id)
  include (min_tier, rate_cents, lat, lng, local_date, week_mask)
  where status = 'open';
`;
