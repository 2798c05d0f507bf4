import { sql } from 'kysely';

/** Each account's payee for a new attempt: the profile's, or the retained one after anonymisation. */
export const CURRENT_PAYEES = sql<{ userId: string; name: string; email: string }>`(
  select users.id user_id,
    coalesce(users.name, retained.name) as name,
    coalesce(users.payout_email, retained.email) email
  from users left join payout_payees retained on retained.user_id = users.id
)`.as('payees');
