import type { ReactNode } from 'react';
import { useMe } from '@/hooks/useMe';
import { BrowseShiftsButton } from '../feed/BrowseShiftsButton';
import { Footer } from '../layout/Footer';

/** The button is secondary until a role is approved, because the feed has no shifts before that. */
export function BrowseShiftsFooter(): ReactNode {
  const hasApprovedRole = useMe().roleIds.length > 0;
  return (
    <Footer>
      <BrowseShiftsButton variant={hasApprovedRole ? undefined : 'tinted'} />
    </Footer>
  );
}
