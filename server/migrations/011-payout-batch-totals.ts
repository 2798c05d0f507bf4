export default `
-- A batch's attempts and their amounts never change after the export, so their totals are stored.
alter table payout_batches
  add column payout_count int not null default 0,
  add column amount_cents bigint not null default 0;

create function store_batch_totals(p_batch_ids uuid[]) returns void language sql as $$
  update payout_batches set (payout_count, amount_cents) = (
    select count(*), coalesce(sum(amount_cents), 0) from payout_attempts where batch_id = payout_batches.id
  )
  where id = any(p_batch_ids)
$$;

create function refresh_batch_totals() returns trigger language plpgsql as $$
begin
  perform store_batch_totals(array(select distinct batch_id from inserted_attempts));
  return null;
end $$;

create trigger refresh_batch_totals after insert on payout_attempts
referencing new table as inserted_attempts for each statement execute function refresh_batch_totals();

select store_batch_totals(array(select id from payout_batches));

create index payout_attempts_unpaid on payout_attempts (batch_id, status)
  where batch_id is not null and status <> 'paid';
`;
