export default `
-- A batch's attempts and their amounts never change after the export, so their totals are stored.
alter table payout_batches
  add column payout_count int not null default 0,
  add column amount_cents bigint not null default 0;

create function add_batch_totals() returns trigger language plpgsql as $$
begin
  update payout_batches set payout_count = payout_count + added_count, amount_cents = amount_cents + added_cents
  from (
    select batch_id, count(*) as added_count, sum(amount_cents) as added_cents
    from inserted_attempts group by batch_id
  ) totals
  where id = batch_id;
  return null;
end $$;

create trigger add_batch_totals after insert on payout_attempts
referencing new table as inserted_attempts for each statement execute function add_batch_totals();

update payout_batches set (payout_count, amount_cents) = (
  select count(*), coalesce(sum(amount_cents), 0) from payout_attempts where batch_id = payout_batches.id
);

create index payout_attempts_unpaid on payout_attempts (batch_id, status)
  where batch_id is not null and status <> 'paid';
`;
