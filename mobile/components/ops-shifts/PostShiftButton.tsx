import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useLayout } from '@/hooks/useLayout';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';

export function PostShiftButton({ compact }: { compact?: boolean }): ReactNode {
  const { t } = useText();
  const { narrow } = useLayout();
  const navigation = useNavigation();
  return (
    <Button
      compact={compact}
      icon={Plus}
      label={compact && narrow ? t('opsShifts.postShort') : t('opsShifts.post', { count: 1 })}
      onPress={() => navigation.navigate('OpsPostShift')}
    />
  );
}
