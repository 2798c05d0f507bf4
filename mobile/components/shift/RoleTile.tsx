import { ROLES, type RoleId } from '@relevo/domain/roles';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Forklift from 'lucide-react-native/icons/forklift';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Martini from 'lucide-react-native/icons/martini';
import Package from 'lucide-react-native/icons/package';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { IconTile } from '../IconTile';

const ICONS: Record<RoleId, LucideIcon> = {
  picker_packer: Package,
  general_labor: HardHat,
  material_handler: Forklift,
  bartender: Martini,
  server: Utensils,
  event_staff: Ticket,
  food_service: ChefHat,
  cleaner: SprayCan,
  housekeeping: BedDouble,
  janitorial: BrushCleaning,
};

export function RoleTile({ roleId, size }: { roleId: RoleId; size?: number }): ReactNode {
  return <IconTile icon={ICONS[roleId]} tone={ROLES[roleId].industry} size={size} />;
}
