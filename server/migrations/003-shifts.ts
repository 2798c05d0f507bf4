export default `
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- unaccent() is only stable, and an index expression must be immutable. Naming the dictionary makes that safe.
create function normalize_search_text(input text) returns text language sql immutable parallel safe strict
  as $$ select lower(public.unaccent('public.unaccent', normalize(input, nfc))) $$;

create table sites (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  address text not null,
  area_label text not null,
  lat float8 not null,
  lng float8 not null,
  time_zone text not null,
  instructions text not null default '',
  archived_at timestamptz,
  search_text text generated always as (normalize_search_text(' ' || name || ' ' || address || ' ' || area_label)) stored
);
create index sites_search on sites using gin (search_text gin_trgm_ops);
create index sites_active_by_name on sites (lower(name), id) where archived_at is null;
create index sites_archived_by_name on sites (lower(name), id) where archived_at is not null;

create table shifts (
  id uuid primary key default gen_random_uuid(),
  site_id uuid not null references sites,
  role_id role_id not null,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  break_min int not null check (break_min >= 0),
  rate_cents int not null check (rate_cents > 0),
  headcount int not null check (headcount between 1 and 50),
  booked_count int not null default 0,
  min_tier tier not null,
  status text not null default 'open' check (status in ('open', 'full', 'cancelled', 'completed')),
  dress_code text not null default '',
  instructions text not null default '',
  posted_by uuid not null references users,
  created_at timestamptz not null,
  version int not null default 1,
  revision int not null default 1,
  -- Copied from the site, so that the feed reads one index. They follow when the site moves.
  lat float8 not null,
  lng float8 not null,
  cell int not null,
  local_date date not null,
  week_mask int not null,
  constraint never_overbooked check (booked_count between 0 and headcount),
  constraint full_means_no_spot check (
    status not in ('open', 'full') or (status = 'full') = (booked_count = headcount)
  )
) with (fillfactor = 90);
-- No index contains booked_count, so a booking that leaves the status unchanged is a HOT update.
create index on shifts (site_id, start_at);
create index shifts_by_date on shifts (local_date, start_at, id);
create index shifts_by_status on shifts (status, start_at, id);
create index shifts_active on shifts (start_at, id, end_at) where status in ('open', 'full');

-- The reach count joins these two with index-only scans.
create index users_by_location on users (lat, lng) include (id, radius_km, tier)
  where deletion_requested_at is null;
create index verifications_approved on verifications (role_id, user_id) where status = 'approved';

-- One row per Idempotency-Key of POST /ops/shifts.
create table shift_postings (
  posted_by uuid not null references users,
  idempotency_key text not null,
  request_hash text not null,
  shift_ids uuid[] not null,
  primary key (posted_by, idempotency_key)
);

create function raise_version() returns trigger language plpgsql as $$
begin
  new.version = old.version + 1;
  return new;
end $$;
create trigger raise_version before update on shifts for each row execute function raise_version();
`;
