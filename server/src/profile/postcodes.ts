import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import type { PostcodeLocation } from '@relevo/domain/api/profile';
import { validatePostcode } from '@relevo/domain/fields/profile';
import type { ZipCode } from 'zipcodes';

// The `zipcodes` package takes its United States rows from federalgovernmentzipcodes.us.

/** Military mail codes are not home addresses. They include every row whose coordinates are 0,0. */
const MILITARY_STATES = ['AA', 'AE', 'AP'];
/** The longitude of 10200 has the wrong sign. */
const MISLOCATED_POSTCODES = ['10200'];

/**
 * The package is a 5 MB JavaScript literal, and compiling it permanently adds about 90 MB to the RSS.
 * Compiling it in a child process and parsing the result as JSON adds about 25 MB.
 */
function loadPostcodeTable(): Record<string, ZipCode> {
  const packagePath = createRequire(import.meta.url).resolve('zipcodes');
  const script = 'JSON.stringify(require(process.argv[1]).codes)';
  const json = execFileSync(process.execPath, ['--print', script, packagePath], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return JSON.parse(json);
}

const POSTCODE_TABLE = loadPostcodeTable();

/** The table spells McAllen as "Mcallen", McLean as "Mc Lean" and O'Fallon as "O Fallon". */
function formatTown({ city, state }: ZipCode): string {
  const cityName = city
    .replace(/\bMc ?(\w)/, (_match, letter: string) => `Mc${letter.toUpperCase()}`)
    .replace(/^O /, "O'");
  return `${cityName}, ${state}`;
}

/** Returns undefined when `text` is malformed, unknown, or has no usable coordinates in the table. */
export function findPostcode(text: string): PostcodeLocation | undefined {
  const postcode = validatePostcode(text);
  if (!postcode.ok) return undefined;
  const row = POSTCODE_TABLE[postcode.value];
  if (!row || MILITARY_STATES.includes(row.state) || MISLOCATED_POSTCODES.includes(row.zip)) return undefined;
  return { postcode: row.zip, town: formatTown(row), lat: row.latitude, lng: row.longitude };
}
