import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import { IconTile } from '../IconTile';
import { Sheet } from '../overlay/Sheet';
import { CodeEntry } from '../sign-in/CodeEntry';

interface Props {
  onVerified: () => void;
  onClose: () => void;
}

export function PayoutEmailCodeSheet({ onVerified, onClose }: Props): ReactNode {
  const { t } = useText();
  const { authId } = useMe();
  return (
    <Sheet
      lead={<IconTile icon={ShieldCheck} />}
      title={t('profile.codePrompt.title')}
      subtitle={t('profile.codePrompt.subtitle')}
      onClose={onClose}
    >
      <CodeEntry contact={authId} onEntered={onVerified} />
    </Sheet>
  );
}
