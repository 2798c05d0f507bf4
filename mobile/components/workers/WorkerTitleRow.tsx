import type { WorkerSummary } from '@relevo/domain/api/user';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Avatar } from '../Avatar';
import { TitleRow } from '../TitleRow';

interface Props {
  worker: Pick<WorkerSummary, 'name'>;
  subtitle?: string;
  subtitleLineCount?: number;
  trailing?: ReactNode;
}

/** The avatar and name of a worker in an operations list. `worker.name` is null after anonymisation. */
export function WorkerTitleRow({ worker, ...rowProps }: Props): ReactNode {
  const { formatUserName } = useText();
  return (
    <TitleRow lead={<Avatar tinted name={worker.name} />} title={formatUserName(worker.name)} {...rowProps} />
  );
}
