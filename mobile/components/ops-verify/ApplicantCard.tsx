import { useNavigation } from '@react-navigation/native';
import type { VerificationDetail } from '@relevo/domain/api/verification';
import { formatContact } from '@relevo/domain/contact';
import { calculateAge } from '@relevo/domain/fields/profile';
import { formatDate } from '@relevo/domain/format';
import { ROLES } from '@relevo/domain/roles';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { serverNow } from '@/state/server-clock';
import { Card } from '../Card';
import { LabelValueRow } from '../LabelValueRow';
import { WorkerTitleRow } from '../workers/WorkerTitleRow';

/** The profile fields that a reviewer compares with the documents. Opens the worker's page. */
export function ApplicantCard({ worker }: { worker: VerificationDetail['worker'] }): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const roleNames = worker.roleIds.map((roleId) => ROLES[roleId].name[locale]);
  const isAnonymised = worker.name === null;
  return (
    <Card onPress={() => navigation.navigate('OpsWorker', { id: worker.id })}>
      <WorkerTitleRow
        worker={worker}
        subtitle={isAnonymised ? undefined : formatContact(worker.authId)}
        trailing={<ChevronRight size={22} color={colors.textSecondary} />}
      />
      {worker.dob && (
        <LabelValueRow
          label={t('opsVerify.born')}
          value={t('opsVerify.birthDateWithAge', {
            birthDate: formatDate(worker.dob, 'full', locale),
            age: calculateAge(worker.dob, serverNow()),
          })}
        />
      )}
      {worker.town && <LabelValueRow label={t('opsVerify.town')} value={worker.town} />}
      <LabelValueRow
        label={t('opsVerify.verifiedRoles')}
        value={roleNames.length > 0 ? roleNames.join(', ') : t('opsVerify.noVerifiedRoles')}
      />
    </Card>
  );
}
