import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Callout } from '../Callout';

export function FormError({ error }: { error: string | undefined }): ReactNode {
  useAnnouncement(error);
  return error ? (
    <Callout tone="bad" icon={CircleAlert}>
      {error}
    </Callout>
  ) : null;
}
