import type { RoleId } from '@relevo/domain/roles';

/** HH:mm at the site. An `end` before `start` is on the next day. */
export interface ShiftHours {
  start: string;
  end: string;
}

interface ShiftTemplate {
  hours: ShiftHours;
  alternateHours: ShiftHours;
  breakMin: number;
  rateCents: number;
  dressCode: string;
  instructions: string;
}

export const SHIFT_TEMPLATES: Record<RoleId, ShiftTemplate> = {
  picker_packer: {
    hours: { start: '12:30', end: '20:30' },
    alternateHours: { start: '22:00', end: '06:00' },
    breakMin: 30,
    rateCents: 1800,
    dressCode: 'Closed-toe shoes and long pants',
    instructions: 'Pick up a scanner from the floor lead. Lockers are provided.',
  },
  general_labor: {
    hours: { start: '09:00', end: '17:00' },
    alternateHours: { start: '12:00', end: '18:00' },
    breakMin: 30,
    rateCents: 1750,
    dressCode: 'Work boots and long pants. We supply gloves.',
    instructions: 'You will unload trailers and wrap pallets, lifting up to 50 lb.',
  },
  material_handler: {
    hours: { start: '06:00', end: '14:30' },
    alternateHours: { start: '15:00', end: '23:30' },
    breakMin: 30,
    rateCents: 2100,
    dressCode: 'Steel-toe boots. We supply a safety vest.',
    instructions: 'The safety briefing starts on the hour at the dock office.',
  },
  bartender: {
    hours: { start: '18:00', end: '01:00' },
    alternateHours: { start: '16:00', end: '22:00' },
    breakMin: 30,
    rateCents: 2600,
    dressCode: 'All black, with non-slip shoes',
    instructions: 'Bring your alcohol service certificate and a wine key.',
  },
  server: {
    hours: { start: '16:00', end: '22:00' },
    alternateHours: { start: '10:30', end: '15:30' },
    breakMin: 30,
    rateCents: 2200,
    dressCode: 'White shirt, black pants and black non-slip shoes',
    instructions: 'Plated service. The captain assigns tables at the line-up.',
  },
  event_staff: {
    hours: { start: '17:00', end: '23:00' },
    alternateHours: { start: '11:00', end: '17:00' },
    breakMin: 15,
    rateCents: 1900,
    dressCode: 'Black pants and comfortable shoes. We supply a shirt.',
    instructions: 'You will scan tickets and guide guests to their seats.',
  },
  food_service: {
    hours: { start: '06:30', end: '13:00' },
    alternateHours: { start: '14:00', end: '20:00' },
    breakMin: 30,
    rateCents: 1850,
    dressCode: 'Non-slip shoes, with long hair tied back',
    instructions: 'Prep and buffet line. A staff meal is included.',
  },
  cleaner: {
    hours: { start: '06:00', end: '10:00' },
    alternateHours: { start: '18:00', end: '22:00' },
    breakMin: 0,
    rateCents: 1950,
    dressCode: 'Comfortable clothes and closed-toe shoes',
    instructions: 'Lobby, offices and meeting rooms. All supplies are on the cart.',
  },
  housekeeping: {
    hours: { start: '08:30', end: '16:30' },
    alternateHours: { start: '10:00', end: '16:00' },
    breakMin: 30,
    rateCents: 2000,
    dressCode: 'Black pants. We supply a tunic.',
    instructions: 'Collect your room list from the housekeeping office.',
  },
  janitorial: {
    hours: { start: '23:00', end: '05:00' },
    alternateHours: { start: '13:00', end: '21:00' },
    breakMin: 30,
    rateCents: 2050,
    dressCode: 'Work pants and non-slip shoes',
    instructions: 'Floors, restrooms and trash. Sign out the keys at security.',
  },
};
