import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { colors, type Tone } from '@/constants/theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { TitleRow } from './TitleRow';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** A line of live status. */
  status?: string;
  badge?: ReactNode;
  onPress: () => void;
}

export function MenuRow({ icon, tone, title, status, badge, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress}>
      <TitleRow
        lead={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={status}
        trailing={
          <>
            {badge}
            <ChevronRight size={22} color={colors.textSecondary} />
          </>
        }
      />
    </Card>
  );
}
