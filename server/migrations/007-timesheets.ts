export default `
create table reliability_ledger (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  booking_id uuid not null references bookings,
  reason text not null check (reason in ('completed', 'late_cancel', 'no_show', 'review_upheld')),
  change int not null,
  reliability_after int not null check (reliability_after between 0 and 100),
  created_at timestamptz not null,
  unique (booking_id, reason)
);
create index on reliability_ledger (user_id, seq);

create index bookings_unsettled on bookings (status, start_at, id)
  where status in ('booked', 'checked_in', 'submitted');
create index bookings_settled on bookings (settled_at, id) where settled_at is not null;
`;
