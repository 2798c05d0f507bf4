export default `
create table history (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  -- Null for timed work.
  actor_id uuid references users,
  action text not null,
  shift_id uuid references shifts,
  booking_id uuid references bookings,
  worker_id uuid references users,
  details jsonb not null,
  -- Free text stays apart from the details, so that anonymising can erase it.
  note text,
  created_at timestamptz not null
);
create index on history (shift_id, seq) where shift_id is not null;
create index on history (booking_id, seq) where booking_id is not null;
create index on history (worker_id, seq) where worker_id is not null;
`;
