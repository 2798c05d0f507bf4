import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { SignOutDialog } from './SignOutDialog';

export function SignOutButton(): ReactNode {
  const { t } = useText();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        icon={LogOut}
        label={t('signIn.signOut.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <SignOutDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
