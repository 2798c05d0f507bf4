import { useNavigation } from '@react-navigation/native';
import type { OpsSite } from '@relevo/domain/api/ops-sites';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useSetSiteArchived } from '@/hooks/useOpsSites';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { FormError } from '../form/FormError';
import { Footer } from '../layout/Footer';

export function SiteFooter({ site }: { site: OpsSite }): ReactNode {
  const { t, explain } = useText();
  const navigation = useNavigation();
  const mutation = useSetSiteArchived(site.id);
  if (!site.isArchived) {
    return (
      <Footer>
        <Button
          icon={Plus}
          label={t('opsSites.postHere')}
          onPress={() => navigation.navigate('OpsPostShift', { siteId: site.id })}
        />
      </Footer>
    );
  }
  return (
    <Footer>
      {mutation.isError && <FormError error={explain(mutation.error)} />}
      <Button
        icon={ArchiveRestore}
        label={t('opsSites.restore')}
        loading={mutation.isPending}
        onPress={() => mutation.mutate(false)}
      />
    </Footer>
  );
}
