export default `
create table verifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  role_id role_id not null,
  status text not null check (status in ('pending', 'approved', 'rejected')),
  answers jsonb not null default '{}',
  reason text,
  decided_by uuid references users,
  updated_at timestamptz not null,
  unique (user_id, role_id)
);
create index verifications_waiting on verifications (updated_at, id) where status = 'pending';

create table documents (
  id uuid primary key default gen_random_uuid(),
  verification_id uuid not null references verifications on delete cascade,
  position int not null check (position between 0 and 2),
  file_name text not null,
  content_type text not null check (content_type in ('application/pdf', 'image/jpeg')),
  content bytea not null,
  unique (verification_id, position)
);
`;
