import { useNavigation } from '@react-navigation/native';
import type { OpsSite } from '@relevo/domain/api/ops-sites';
import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SearchField } from '@/components/form/SearchField';
import { Segmented } from '@/components/form/Segmented';
import { IconTile } from '@/components/IconTile';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { TabHeader } from '@/components/layout/TabHeader';
import { SiteDetail } from '@/components/ops-sites/SiteDetail';
import { SitesEmptyState } from '@/components/ops-sites/SitesEmptyState';
import { TitleRow } from '@/components/TitleRow';
import { colors } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useListSelection } from '@/hooks/useListSelection';
import { useSites } from '@/hooks/useOpsSites';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';

export function OpsSitesScreen(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { selectedId, openItem } = useListSelection('OpsSite');
  const [searchText, setSearchText] = useState('');
  const [isArchived, setIsArchived] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const query = useSites(search, isArchived);
  const sites = itemsOf(query.data);
  const openSiteForm = (): void => navigation.navigate('OpsSite');
  const tabs = [
    { value: false, label: t('opsSites.active') },
    { value: true, label: t('opsSites.archived') },
  ];

  function renderEmptyState(): ReactNode {
    if (search) return <SitesEmptyState reason="noMatch" />;
    if (isArchived) return <SitesEmptyState reason="noArchived" />;
    return (
      <SitesEmptyState reason="noSites">
        <Button icon={Plus} label={t('opsSites.add')} onPress={openSiteForm} />
      </SitesEmptyState>
    );
  }

  function renderSite(site: OpsSite): ReactNode {
    return (
      <Card selected={site.id === selectedId} onPress={() => openItem(site.id)}>
        <TitleRow
          lead={<IconTile icon={Building} tone={site.isArchived ? 'muted' : 'navy'} />}
          title={site.name}
          subtitle={site.address}
          trailing={<ChevronRight size={22} color={colors.textSecondary} />}
        />
      </Card>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.OpsSites')}
          subtitle={t('opsSites.subtitle')}
          action={<Button compact icon={Plus} label={t('opsSites.addShort')} onPress={openSiteForm} />}
        />
      }
    >
      <SplitView
        selectedId={selectedId}
        detail={
          selectedId ? (
            <SiteDetail key={selectedId} siteId={selectedId} />
          ) : (
            sites.length > 0 && <SitesEmptyState reason="noSelection" />
          )
        }
      >
        <PagedList
          query={query}
          rows={sites}
          renderRow={renderSite}
          header={
            <>
              <SearchField label={t('opsSites.search')} value={searchText} onChange={setSearchText} />
              <Segmented
                tabs
                label={t('common.tabs.OpsSites')}
                options={tabs}
                value={isArchived}
                onChange={setIsArchived}
              />
            </>
          }
          empty={renderEmptyState()}
        />
      </SplitView>
    </Screen>
  );
}
