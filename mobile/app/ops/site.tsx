import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { OpsSite } from '@relevo/domain/api/ops-sites';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { SiteDetail } from '@/components/ops-sites/SiteDetail';
import { SiteForm } from '@/components/ops-sites/SiteForm';
import { Loaded } from '@/components/states/Loaded';
import { useSite } from '@/hooks/useOpsSites';
import { useText } from '@/hooks/useText';
import { showToast } from '@/state/toast';

/** Without `id`, the screen adds a site. `returnTo` passes the new site back to the posting form. */
type Params = { id?: string; mode?: 'edit'; returnTo?: 'OpsPostShift' } | undefined;

export function OpsSiteScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { id, mode, returnTo } = route.params ?? {};
  const query = useSite(id);
  if (id && mode !== 'edit') return <SiteDetail siteId={id} />;

  function handleSaved(site: OpsSite): void {
    showToast(t('opsSites.form.saved'));
    if (returnTo) navigation.navigate('OpsPostShift', { siteId: site.id }, { merge: true, pop: true });
    else navigation.goBack();
  }

  return (
    <Screen white header={<StackHeader title={t(id ? 'opsSites.form.editTitle' : 'opsSites.add')} />}>
      {id ? (
        <Loaded query={query}>{(site) => <SiteForm site={site} onSaved={handleSaved} />}</Loaded>
      ) : (
        <SiteForm onSaved={handleSaved} />
      )}
    </Screen>
  );
}
