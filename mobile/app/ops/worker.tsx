import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { WorkerDetailView } from '@/components/workers/WorkerDetailView';

export function OpsWorkerScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <WorkerDetailView workerId={route.params.id} />;
}
