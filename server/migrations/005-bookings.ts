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

create table waitlist_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  shift_id uuid not null references shifts,
  user_id uuid not null references users,
  joined_at timestamptz not null,
  -- Set when the worker is notified of an open spot, so that each reopening notifies once.
  alerted_at timestamptz,
  unique (user_id, shift_id)
);
create index on waitlist_entries (shift_id, seq);

create function reset_waitlist_alerts() returns trigger language plpgsql as $$
begin
  update waitlist_entries set alerted_at = null where shift_id = new.id and alerted_at is not null;
  return null;
end $$;
create trigger reset_waitlist_alerts after update of status on shifts
  for each row when (old.status = 'full' and new.status = 'open') execute function reset_waitlist_alerts();

-- The shift columns that a booking decision and its notice depend on, as one comparable value.
create function serialize_shift_terms(shift shifts) returns text language sql stable as $$
  select row(
    shift.site_id, shift.role_id, shift.min_tier, shift.start_at, shift.end_at, shift.break_min, shift.rate_cents
  )::text
$$;

-- A worker's active bookings are disjoint, so only the last one that starts before p_end_at needs checking.
create function find_overlapping_booking(p_user_id uuid, p_start_at timestamptz, p_end_at timestamptz)
returns table (id uuid, shift_id uuid) language sql stable as $$
  select id, shift_id
  from (
    select id, shift_id, end_at from bookings
    where user_id = p_user_id and start_at < p_end_at and status not in ('cancelled', 'no_show')
    order by start_at desc limit 1
  ) latest_booking
  where end_at > p_start_at
$$;

-- The write half of a booking, in one round trip. The caller has evaluated the rules on an unlocked read.
-- This locks the worker, then the shift, and writes only if the values read are unchanged.
-- outcome is 'booked', 'full', 'not_waitlisted' or 'stale' (a value changed: read and evaluate again).
create function create_booking(
  p_booking_id uuid, p_user_id uuid, p_shift_id uuid, p_now timestamptz,
  p_expected_tier tier, p_expected_terms text, p_requires_waitlist_entry boolean,
  p_notice_kind text, p_notice_values jsonb,
  out outcome text, out shift_status text, out shift_booked_count int, out shift_headcount int,
  out shift_version int, out waitlist_user_ids uuid[]
) language plpgsql as $$
declare
  shift_start_at timestamptz;
  shift_end_at timestamptz;
  waitlist_seq bigint;
begin
  outcome := 'stale';

  perform from users
  where id = p_user_id and tier = p_expected_tier and deletion_requested_at is null
  for no key update;
  if not found then return; end if;

  -- A separate statement takes a new snapshot, which includes the writes of the previous lock holder.
  perform from shifts
  join verifications on verifications.user_id = p_user_id and verifications.role_id = shifts.role_id
  where shifts.id = p_shift_id and verifications.status = 'approved'
    and not exists (select from find_overlapping_booking(p_user_id, shifts.start_at, shifts.end_at));
  if not found then return; end if;

  if p_requires_waitlist_entry then
    perform from waitlist_entries where user_id = p_user_id and shift_id = p_shift_id;
    if not found then
      outcome := 'not_waitlisted';
      return;
    end if;
  end if;

  update shifts
  set booked_count = booked_count + 1, status = case when booked_count + 1 = headcount then 'full' else 'open' end
  where id = p_shift_id and booked_count < headcount and status not in ('cancelled', 'completed')
    and serialize_shift_terms(shifts) = p_expected_terms
  returning status, booked_count, headcount, version, start_at, end_at
  into shift_status, shift_booked_count, shift_headcount, shift_version, shift_start_at, shift_end_at;
  if not found then
    perform from shifts where id = p_shift_id and status = 'full';
    if found then outcome := 'full'; end if;
    return;
  end if;

  insert into bookings (id, shift_id, user_id, start_at, end_at, booked_at)
  values (p_booking_id, p_shift_id, p_user_id, shift_start_at, shift_end_at, p_now);
  insert into notices (user_id, kind, "values", created_at)
  values (p_user_id, p_notice_kind, p_notice_values, p_now);

  delete from waitlist_entries where user_id = p_user_id and shift_id = p_shift_id returning seq into waitlist_seq;
  if found then
    waitlist_user_ids := p_user_id || array(
      select user_id from waitlist_entries where shift_id = p_shift_id and seq > waitlist_seq
    );
  end if;
  outcome := 'booked';
end $$;
`;
