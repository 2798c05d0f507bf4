import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useSetSiteArchived } from '@/hooks/useOpsSites';
import { useText } from '@/hooks/useText';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

export function ArchiveSiteDialog({ siteId, onClose }: { siteId: string; onClose: () => void }): ReactNode {
  const { t, explain } = useText();
  const mutation = useSetSiteArchived(siteId);
  return (
    <ConfirmDialog
      icon={Archive}
      title={t('opsSites.archive.title')}
      consequence={t('opsSites.archive.consequence')}
      confirmLabel={t('opsSites.archive.action')}
      busy={mutation.isPending}
      error={mutation.isError ? explain(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(true, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
