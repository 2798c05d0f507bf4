import { ROLE_IDS, rolesOf, type RoleId } from '@relevo/domain/roles';
import { TEST_LOGINS } from '../test-logins';

export interface SampleWorker {
  contact: string;
  name: string;
  postcode: string;
  roleIds: readonly RoleId[];
  pendingRoleId?: RoleId;
  rejectedRoleId?: RoleId;
}

/** The operations account that posts and settles the sample shifts. */
export const DISPATCHER_CONTACT = 'dispatch@relevo.test';

function defineLogin({ contact }: { contact: string }, name: string): SampleWorker {
  return { contact, name, postcode: '60601', roleIds: ROLE_IDS };
}

function defineWorker(name: string, postcode: string, roleIds: readonly RoleId[]): SampleWorker {
  const localPart = name
    .normalize('NFD')
    .replace(/[^\w ]/g, '')
    .replaceAll(' ', '.')
    .toLowerCase();
  return { contact: `${localPart}@relevo.test`, name, postcode, roleIds };
}

function defineCrew(postcode: string, names: string[]): SampleWorker[] {
  return names.map((name) => defineWorker(name, postcode, rolesOf('warehouse')));
}

export const TRUSTED_WORKER: SampleWorker = {
  ...defineLogin(TEST_LOGINS.trusted, 'Camila Torres'),
  roleIds: ['picker_packer', 'server', 'event_staff', 'food_service', 'cleaner', 'housekeeping'],
  pendingRoleId: 'bartender',
  rejectedRoleId: 'material_handler',
};
export const TOP_WORKER = defineLogin(TEST_LOGINS.top, 'Darnell Brooks');
export const CHECK_IN_WORKER = defineLogin(TEST_LOGINS.checkIn, 'Priya Nair');

export const MORNING_CREW = defineCrew('60608', [
  'José Peña',
  'Keisha Wright',
  'Tomasz Nowak',
  'Lucía Méndez',
  'Andre Coleman',
]);
export const AFTERNOON_CREW = defineCrew('60623', [
  'Mei Lin Chen',
  'Héctor Salgado',
  'Tasha Greene',
  'Omar Haddad',
  'Rosa Ibarra',
]);
export const NIGHT_CREW = defineCrew('60632', [
  "Sean O'Malley",
  'Yolanda Cruz',
  'Kwame Boateng',
  'Linh Pham',
  'Iván Robles',
]);
export const BANQUET_SERVERS = [
  defineWorker('Nina Petrova', '60622', rolesOf('hospitality')),
  defineWorker('Mateo Aguilar', '60647', rolesOf('hospitality')),
];
export const WAITLISTED_SERVER = defineWorker('Grace Okafor', '60615', rolesOf('hospitality'));

export const SAMPLE_WORKERS: SampleWorker[] = [
  defineLogin(TEST_LOGINS.worker, 'Ana Rivera'),
  defineLogin(TEST_LOGINS.secondWorker, 'Marcus Lee'),
  { ...defineLogin(TEST_LOGINS.unverified, 'Jordan Ellis'), roleIds: [] },
  TRUSTED_WORKER,
  TOP_WORKER,
  CHECK_IN_WORKER,
  ...MORNING_CREW,
  ...AFTERNOON_CREW,
  ...NIGHT_CREW,
  ...BANQUET_SERVERS,
  WAITLISTED_SERVER,
  { ...defineWorker('Sofía Herrera', '60618', []), pendingRoleId: 'food_service' },
  { ...defineWorker('Malik Johnson', '60619', []), pendingRoleId: 'material_handler' },
];
