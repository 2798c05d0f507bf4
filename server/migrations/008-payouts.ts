export default `
create table payouts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  -- Shared by the payouts that one batching run created.
  run_id uuid,
  amount_cents int not null check (amount_cents > 0),
  status text not null default 'queued' check (status in ('queued', 'sent', 'paid', 'failed')),
  -- The current attempt. Null until the payout is exported or sent, and again after a retry.
  attempt_id uuid,
  provider_ref text,
  -- One string per locale.
  failure_reason jsonb,
  created_at timestamptz not null,
  paid_at timestamptz,
  constraint paid_has_timestamp check ((status = 'paid') = (paid_at is not null))
);
create unique index on payouts (seq);
create index on payouts (user_id, seq);
create index on payouts (run_id, seq);
create index on payouts (status, seq);
create index payouts_without_attempt on payouts (seq) include (user_id, amount_cents)
  where status = 'queued' and attempt_id is null;

-- One CSV export.
create table payout_batches (
  id uuid primary key default gen_random_uuid(),
  batch_number bigint generated always as identity unique,
  exported_by uuid not null references users,
  created_at timestamptz not null
);

-- The id is the idempotency key. These rows are the payout record that outlives anonymisation.
create table payout_attempts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  payout_id uuid not null references payouts,
  channel text not null check (channel in ('provider', 'manual')),
  batch_id uuid references payout_batches check (batch_id is null or channel = 'manual'),
  payee_name text not null,
  payee_email text not null,
  amount_cents int not null check (amount_cents > 0),
  status text not null default 'queued' check (status in ('queued', 'sent', 'paid', 'failed')),
  provider_ref text,
  failure_reason jsonb,
  -- Null when the provider reported the status.
  recorded_by uuid references users,
  last_called_at timestamptz,
  created_at timestamptz not null
);
create unique index one_live_attempt on payout_attempts (payout_id) where status <> 'failed';
create index on payout_attempts (payout_id);
create index on payout_attempts (batch_id, seq) include (status, amount_cents) where batch_id is not null;
create index payout_attempts_awaiting_provider on payout_attempts (last_called_at nulls first)
  where channel = 'provider' and status in ('queued', 'sent');
alter table payouts add foreign key (attempt_id) references payout_attempts;

-- The payee of an anonymised account. The row exists only while wages may still be owed.
create table payout_payees (
  user_id uuid primary key references users,
  name text not null,
  email text not null
);

-- Approving hours writes a 'shift' line and an upheld review a 'correction'. Batching sets payout_id once.
create table pay_lines (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  booking_id uuid not null references bookings,
  kind text not null check (kind in ('shift', 'correction')),
  minutes int not null,
  amount_cents int not null,
  payout_id uuid references payouts,
  created_at timestamptz not null
);
create unique index paid_once on pay_lines (booking_id) where kind = 'shift';
create index on pay_lines (booking_id);
create index on pay_lines (user_id);
create index on pay_lines (payout_id) where payout_id is not null;
create index pay_lines_unbatched on pay_lines (user_id) include (amount_cents) where payout_id is null;

create function reject_update() returns trigger language plpgsql as $$
begin
  raise exception 'Row % of % is immutable', old.id, tg_table_name;
end $$;
create trigger batched_line_is_immutable before update on pay_lines
  for each row when (old.payout_id is not null) execute function reject_update();
create trigger paid_payout_is_immutable before update on payouts
  for each row when (old.status = 'paid') execute function reject_update();
`;
