export default `
create table payouts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  amount_cents int not null,
  status text not null default 'queued' check (status in ('queued', 'sent', 'paid', 'failed')),
  provider_ref text,
  failure_reason text,
  created_at timestamptz not null,
  paid_at timestamptz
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
create index on pay_lines (payout_id);
`;
