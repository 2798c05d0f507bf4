export default `
create table notices (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  kind text not null,
  "values" jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notices (user_id, seq);

create table device_tokens (
  token text primary key,
  user_id uuid not null references users,
  -- Signing out stops the pushes to that device.
  session_id uuid not null references sessions on delete cascade,
  platform text not null
);
create index on device_tokens (user_id);
create index on device_tokens (session_id);
`;
