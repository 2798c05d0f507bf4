import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { VerificationReview } from '@/components/ops-verify/VerificationReview';

export function OpsVerificationScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const navigation = useNavigation();

  function handleDecided(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return <VerificationReview id={route.params.id} onDecided={handleDecided} />;
}
