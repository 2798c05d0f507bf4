export default `
create table notices (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  kind text not null,
  "values" jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz,
  -- Set by the delivery sweep when it creates this notice's notice_deliveries rows.
  is_enqueued boolean not null default false
);
create index on notices (user_id, seq);
create index notices_not_enqueued on notices (seq) where not is_enqueued;

create table device_tokens (
  token text primary key,
  user_id uuid not null references users,
  -- Signing out stops the pushes to that device.
  session_id uuid not null references sessions on delete cascade,
  platform text not null
);
create index on device_tokens (user_id);
create index on device_tokens (session_id);

-- One row per unsent message, so that each channel and device is retried independently.
create table notice_deliveries (
  id bigint generated always as identity primary key,
  notice_id uuid not null references notices on delete cascade,
  channel text not null check (channel in ('contact', 'push')),
  device_token text references device_tokens on delete cascade,
  attempt_count int not null default 0,
  due_at timestamptz not null,
  check ((channel = 'push') = (device_token is not null))
);
create index on notice_deliveries (channel, due_at, id);
create index on notice_deliveries (notice_id);
create index on notice_deliveries (device_token) where device_token is not null;

-- start_at is part of the key, so a rescheduled shift gets reminders for its new start.
create table booking_reminders (
  start_at timestamptz not null,
  booking_id uuid not null references bookings on delete cascade,
  kind text not null check (kind in ('reminder_day', 'reminder_soon')),
  primary key (start_at, booking_id, kind)
);

create table shift_alert_cursors (
  user_id uuid primary key references users on delete cascade,
  -- Shifts created at or before this instant have been matched against the worker.
  checked_through timestamptz not null,
  next_check_at timestamptz not null
);
create index on shift_alert_cursors (next_check_at);
create index users_with_shift_alerts on users (id) where shift_alerts;
create index shifts_recently_posted on shifts (cell, created_at) where status = 'open';
`;
