import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { EmptyState } from '../states/EmptyState';

const ICON_BY_REASON = { noSites: Building, noMatch: Search, noArchived: Archive, noSelection: Building };

interface Props {
  reason: keyof typeof ICON_BY_REASON;
  children?: ReactNode;
}

export function SitesEmptyState({ reason, children }: Props): ReactNode {
  const { t } = useText();
  return (
    <EmptyState
      icon={ICON_BY_REASON[reason]}
      title={t(`opsSites.empty.${reason}.title`)}
      body={t(`opsSites.empty.${reason}.body`)}
    >
      {children}
    </EmptyState>
  );
}
