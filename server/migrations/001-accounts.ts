export default `
create extension if not exists btree_gist;

create type tier as enum ('new', 'trusted', 'top');
create type role_id as enum (
  'picker_packer', 'general_labor', 'material_handler', 'bartender', 'server',
  'event_staff', 'food_service', 'cleaner', 'housekeeping', 'janitorial'
);

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id text not null unique,
  is_ops boolean not null default false,
  name text,
  dob date,
  postcode text,
  town text,
  lat float8,
  lng float8,
  radius_km int not null default 20 check (radius_km between 5 and 50),
  payout_email text,
  locale text not null default 'en' check (locale in ('en', 'es')),
  week_mask int not null default 0,
  shift_alerts boolean not null default false,
  reliability int not null default 80 check (reliability between 0 and 100),
  tier tier not null default 'new',
  rating_sum int not null default 0,
  rating_count int not null default 0,
  completed_count int not null default 0,
  deletion_requested_at timestamptz,
  anonymised_at timestamptz,
  created_at timestamptz not null
);
create index users_awaiting_deletion on users (deletion_requested_at)
  where deletion_requested_at is not null and anonymised_at is null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users,
  created_at timestamptz not null,
  last_seen_at timestamptz not null
);
create index on sessions (user_id);

-- The sign-in tables know a contact or a network address only by its keyed hash.
create table sign_in_guards (
  contact_key bytea primary key,
  failures int not null default 0,
  locks int not null default 0,
  locked_until timestamptz,
  updated_at timestamptz not null
);

create table sign_in_codes (
  id uuid primary key default gen_random_uuid(),
  contact_key bytea not null,
  code_hash bytea not null,
  created_at timestamptz not null
);
create index on sign_in_codes (contact_key, created_at);

create table sign_in_windows (
  key bytea primary key,
  started_at timestamptz not null,
  calls int not null
);

-- Where socket.io's adapter parks a message too long for NOTIFY.
create table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea
);
`;
