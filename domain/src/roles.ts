import type { Wording } from './wording';

export const INDUSTRIES = ['warehouse', 'hospitality', 'facilities'] as const;
export type Industry = (typeof INDUSTRIES)[number];

export const ROLE_IDS = [
  'picker_packer',
  'general_labor',
  'material_handler',
  'bartender',
  'server',
  'event_staff',
  'food_service',
  'cleaner',
  'housekeeping',
  'janitorial',
] as const;
export type RoleId = (typeof ROLE_IDS)[number];

export const ROLES: Record<RoleId, { industry: Industry; name: Wording }> = {
  picker_packer: { industry: 'warehouse', name: { en: 'Picker / packer', es: 'Surtido y empaque' } },
  general_labor: { industry: 'warehouse', name: { en: 'General labor', es: 'Ayudante general' } },
  material_handler: { industry: 'warehouse', name: { en: 'Material handler', es: 'Manejo de materiales' } },
  bartender: { industry: 'hospitality', name: { en: 'Bartender', es: 'Bartender' } },
  server: { industry: 'hospitality', name: { en: 'Server', es: 'Mesero/a' } },
  event_staff: { industry: 'hospitality', name: { en: 'Event staff', es: 'Personal de eventos' } },
  food_service: { industry: 'hospitality', name: { en: 'Food service', es: 'Servicio de alimentos' } },
  cleaner: { industry: 'facilities', name: { en: 'Cleaner', es: 'Limpieza' } },
  housekeeping: { industry: 'facilities', name: { en: 'Housekeeping', es: 'Limpieza de hotel' } },
  janitorial: { industry: 'facilities', name: { en: 'Janitorial', es: 'Conserjería' } },
};

export const rolesOf = (industry: Industry): RoleId[] =>
  ROLE_IDS.filter((id) => ROLES[id].industry === industry);
