import { sql, type RawBuilder } from 'kysely';

const TRIGRAM_LENGTH = 3;
/** Each trigram is an index lookup, and those at the end of an e-mail address match most rows. */
const MAX_INDEXED_LENGTH = 12;

/** Has the value of the `search_text` column, but matches no index. */
export const UNINDEXED_SEARCH_TEXT = sql<string>`search_text || ''`;

function buildPattern(term: string): RawBuilder<string> {
  const escapedTerm = term.replace(/[\\%_]/g, '\\$&');
  // A term shorter than a trigram can use the index only as a word prefix.
  const pattern = term.length < TRIGRAM_LENGTH ? `% ${escapedTerm}%` : `%${escapedTerm}%`;
  return sql`normalize_search_text(${pattern})`;
}

/** Matches rows whose `search_text` column contains `term`, ignoring case and accents. */
export function buildSearchCondition(term: string): RawBuilder<boolean> {
  const characters = [...term.normalize()];
  if (characters.length <= MAX_INDEXED_LENGTH) return sql`search_text like ${buildPattern(term)}`;
  const indexedPrefix = characters.slice(0, MAX_INDEXED_LENGTH).join('');
  return sql`search_text like ${buildPattern(indexedPrefix)} and ${UNINDEXED_SEARCH_TEXT} like ${buildPattern(term)}`;
}
