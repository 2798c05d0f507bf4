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

create table reviews (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  user_id uuid not null references users,
  subject text not null check (subject in ('hours', 'penalty', 'check_in')),
  message text not null,
  status text not null default 'pending' check (status in ('pending', 'upheld', 'declined')),
  answer text,
  answered_by uuid references users check (answered_by <> user_id),
  answered_at timestamptz,
  restored_reliability int not null default 0 check (restored_reliability >= 0),
  added_minutes int not null default 0 check (added_minutes >= 0),
  added_cents int not null default 0 check (added_cents >= 0),
  created_at timestamptz not null,
  unique (booking_id, subject),
  check ((status = 'pending') = (answered_at is null))
);
create index on reviews (user_id);
create index reviews_pending on reviews (created_at, id) where status = 'pending';
create index reviews_answered on reviews (answered_at, id) where status <> 'pending';

-- Every word follows a space, so '% an%' matches a word prefix. Null for an account with no name.
alter table users add column search_text text collate "C"
  generated always as (normalize_search_text(' ' || name || '  ' || auth_id)) stored;
create index users_search on users using gin (search_text gin_trgm_ops);
create index users_by_search_text on users (search_text, id);
`;
