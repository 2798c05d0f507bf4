import type { PostcodeLocation } from '@relevo/domain/api/profile';
import { validatePostcode } from '@relevo/domain/fields/profile';
import zipcodes from 'zipcodes';

// The `zipcodes` package takes its United States rows from federalgovernmentzipcodes.us.

/** Military mail codes, whose coordinates are not a home address. */
const MILITARY_STATES = ['AA', 'AE', 'AP'];

/** Returns undefined when `text` is malformed, unknown, military, or has no coordinates in the table. */
export function findPostcode(text: string): PostcodeLocation | undefined {
  const postcode = validatePostcode(text);
  if (!postcode.ok) return undefined;
  const row = zipcodes.lookup(postcode.value);
  if (!row || MILITARY_STATES.includes(row.state)) return undefined;
  if (row.latitude === 0 && row.longitude === 0) return undefined;
  return { postcode: row.zip, town: `${row.city}, ${row.state}`, lat: row.latitude, lng: row.longitude };
}
