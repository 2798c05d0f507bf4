export default `
create table sites (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  address text not null,
  area_label text not null,
  lat float8 not null,
  lng float8 not null,
  time_zone text not null,
  instructions text not null default '',
  archived_at timestamptz
);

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
create index on shifts (site_id, start_at);

create function raise_version() returns trigger language plpgsql as $$
begin
  new.version = old.version + 1;
  return new;
end $$;
create trigger raise_version before update on shifts for each row execute function raise_version();
`;
