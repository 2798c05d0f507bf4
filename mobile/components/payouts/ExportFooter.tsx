import type { PayoutTotal } from '@relevo/domain/api/ops-payouts';
import { formatMoney } from '@relevo/domain/format';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useExportBatch } from '@/hooks/usePayoutBatches';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { Footer } from '../layout/Footer';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

interface Props {
  exportable: PayoutTotal;
  onExported: (batchId: string) => void;
}

export function ExportFooter({ exportable, onExported }: Props): ReactNode {
  const { t, locale, explain } = useText();
  const isOffline = useOffline();
  const mutation = useExportBatch();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const amount = formatMoney(exportable.amountCents, locale);

  function openDialog(): void {
    mutation.reset();
    setIsDialogOpen(true);
  }

  function handleConfirm(): void {
    mutation.mutate(undefined, {
      onSuccess(batch) {
        setIsDialogOpen(false);
        onExported(batch.id);
      },
    });
  }

  return (
    <>
      {exportable.payoutCount > 0 && (
        <Footer>
          <Button
            icon={Download}
            label={t('opsPayouts.export.button', { count: exportable.payoutCount })}
            disabled={isOffline}
            note={isOffline ? t('common.needsConnection') : t('opsPayouts.export.note', { amount })}
            onPress={openDialog}
          />
        </Footer>
      )}
      {isDialogOpen && (
        <ConfirmDialog
          icon={Download}
          title={t('opsPayouts.export.title')}
          consequence={t('opsPayouts.export.body')}
          confirmLabel={t('opsPayouts.export.confirm')}
          busy={mutation.isPending}
          error={mutation.error ? explain(mutation.error) : undefined}
          onConfirm={handleConfirm}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
