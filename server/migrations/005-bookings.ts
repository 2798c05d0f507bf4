export default `
create table bookings (
  id uuid primary key default gen_random_uuid(),
  shift_id uuid not null references shifts,
  user_id uuid not null references users,
  status text not null default 'booked'
    check (status in ('booked', 'cancelled', 'checked_in', 'submitted', 'approved', 'no_show')),
  -- Copied from the shift for the overlap constraint. They follow when the shift moves.
  start_at timestamptz not null,
  end_at timestamptz not null,
  booked_at timestamptz not null,
  cancelled_at timestamptz,
  cancel_cause text check (cancel_cause in ('worker', 'shift_cancelled', 'role_revoked', 'deletion')),
  free_cancel boolean not null default false,
  check_in_at timestamptz,
  check_in_distance_m int,
  check_in_accuracy_m int,
  check_out_at timestamptz,
  auto_submitted boolean not null default false,
  attendance_reason text,
  settled_at timestamptz,
  approved_minutes int check (approved_minutes between 0 and 1440),
  approval_reason text,
  rating int check (rating between 1 and 5),
  pay_cents int check (pay_cents >= 0),
  constraint never_overlapping exclude using gist (user_id with =, tstzrange(start_at, end_at) with &&)
    where (status not in ('cancelled', 'no_show'))
);
create index on bookings (user_id, start_at, id);
create index on bookings (shift_id);
`;
