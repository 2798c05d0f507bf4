import type { OpsSite } from '@relevo/domain/api/ops-sites';
import Building from 'lucide-react-native/icons/building';
import Info from 'lucide-react-native/icons/info';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useSiteForm } from '@/hooks/useSiteForm';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { FormError } from '../form/FormError';
import { TextField } from '../form/TextField';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Footer';
import { DiscardGuard } from '../overlay/DiscardGuard';
import { SiteLocationField } from './SiteLocationField';

interface Props {
  /** Omit to create a site. */
  site?: OpsSite;
  onSaved: (site: OpsSite) => void;
}

export function SiteForm({ site, onSaved }: Props): ReactNode {
  const { t } = useText();
  const form = useSiteForm(site, onSaved);
  return (
    <>
      <Body>
        {site && <Callout icon={Info}>{t('opsSites.form.moveNotice')}</Callout>}
        <TextField
          label={t('opsSites.form.name')}
          icon={Building}
          autoCapitalize="words"
          {...form.field('name')}
        />
        <TextField
          label={t('opsSites.form.address')}
          icon={Signpost}
          autoCapitalize="words"
          {...form.field('address')}
        />
        <TextField
          label={t('opsSites.area')}
          icon={MapPinned}
          placeholder={t('opsSites.form.areaPlaceholder')}
          autoCapitalize="words"
          {...form.field('areaLabel')}
        />
        <SiteLocationField {...form.field('location')} />
        <TextField
          multiline
          label={t('opsSites.form.instructions')}
          placeholder={t('opsSites.form.instructionsPlaceholder')}
          {...form.field('instructions')}
        />
      </Body>
      <Footer>
        <FormError error={form.error} />
        <Button label={t('opsSites.form.save')} loading={form.submitting} onPress={form.submit} />
      </Footer>
      <DiscardGuard unsaved={form.changed && !form.submitting} />
    </>
  );
}
