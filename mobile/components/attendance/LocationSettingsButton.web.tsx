import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Sheet } from '../overlay/Sheet';
import { Text } from '../Text';

/** A web page cannot open the browser's settings, so this displays the steps instead. */
export function LocationSettingsButton(): ReactNode {
  const { t } = useText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Button
        compact
        icon={Settings}
        label={t('attendance.location.openSettings')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          lead={<IconTile icon={Settings} />}
          title={t('attendance.location.browserSettings.title')}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <Text>{t('attendance.location.browserSettings.body')}</Text>
        </Sheet>
      )}
    </>
  );
}
