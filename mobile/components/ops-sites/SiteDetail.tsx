import { StackActions, useNavigation } from '@react-navigation/native';
import { formatCoordinates } from '@relevo/domain/fields/site';
import { formatInstant } from '@relevo/domain/format';
import Archive from 'lucide-react-native/icons/archive';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useSite } from '@/hooks/useOpsSites';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { FactList } from '../FactList';
import { Body } from '../layout/Body';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { SiteMap } from '../shift/SiteMap';
import { Loaded } from '../states/Loaded';
import { ToolbarButton } from '../ToolbarButton';
import { ArchiveSiteDialog } from './ArchiveSiteDialog';
import { SiteFooter } from './SiteFooter';

export function SiteDetail({ siteId }: { siteId: string }): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const nowMs = useNow();
  const query = useSite(siteId);
  const [isArchiveDialogOpen, setIsArchiveDialogOpen] = useState(false);

  function openEditForm(): void {
    navigation.dispatch(StackActions.push('OpsSite', { id: siteId, mode: 'edit' }));
  }

  function openShiftList(): void {
    navigation.navigate('Desk', { screen: 'OpsShifts', params: { siteId } }, { pop: true });
  }

  return (
    <Screen
      header={<StackHeader title={query.data?.name ?? t('opsSites.site')} subtitle={query.data?.areaLabel} />}
    >
      <Loaded query={query}>
        {(site) => (
          <>
            <Body onRefresh={query.refetch}>
              {site.isArchived && (
                <Callout tone="warning" icon={Archive}>
                  {t('opsSites.archivedNotice')}
                </Callout>
              )}
              <SiteMap site={site} />
              <Row wrap>
                <ToolbarButton icon={Pencil} label={t('opsShifts.edit')} onPress={openEditForm} />
                <ToolbarButton
                  icon={CalendarDays}
                  label={t('common.tabs.OpsShifts')}
                  onPress={openShiftList}
                />
                {!site.isArchived && (
                  <ToolbarButton
                    icon={Archive}
                    label={t('opsSites.archive.action')}
                    onPress={() => setIsArchiveDialogOpen(true)}
                  />
                )}
              </Row>
              <FactList
                facts={[
                  { icon: MapPin, title: t('opsSites.checkInPoint'), detail: formatCoordinates(site) },
                  {
                    icon: Clock,
                    title: t('opsSites.localTime'),
                    detail: formatInstant(nowMs, site.timeZone, 'zonedTime', locale),
                  },
                  site.instructions !== '' && {
                    icon: ClipboardList,
                    title: t('opsSites.instructions'),
                    detail: site.instructions,
                  },
                ]}
              />
            </Body>
            <SiteFooter site={site} />
          </>
        )}
      </Loaded>
      {isArchiveDialogOpen && (
        <ArchiveSiteDialog siteId={siteId} onClose={() => setIsArchiveDialogOpen(false)} />
      )}
    </Screen>
  );
}
