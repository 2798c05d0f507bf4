import { openSettings } from 'expo-linking';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { showToast } from '@/state/toast';
import { Button } from '../Button';

export function LocationSettingsButton(): ReactNode {
  const { t, explain } = useText();

  function handlePress(): void {
    openSettings().catch((error: unknown) => showToast(explain(error), 'bad'));
  }

  return (
    <Button compact icon={Settings} label={t('attendance.location.openSettings')} onPress={handlePress} />
  );
}
