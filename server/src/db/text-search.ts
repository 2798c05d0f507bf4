import { sql, type RawBuilder } from 'kysely';

const TRIGRAM_LENGTH = 3;

/** Matches rows whose `search_text` column contains `term`, ignoring case and accents. */
export function buildSearchCondition(term: string): RawBuilder<boolean> {
  const escapedTerm = term.replace(/[\\%_]/g, '\\$&');
  // A term shorter than a trigram can use the index only as a word prefix.
  const pattern = term.length < TRIGRAM_LENGTH ? `% ${escapedTerm}%` : `%${escapedTerm}%`;
  return sql`search_text like normalize_search_text(${pattern})`;
}
