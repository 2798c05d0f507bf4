import type { OpsSite } from '@relevo/domain/api/ops-sites';
import Building from 'lucide-react-native/icons/building';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { cacheSite, useSites } from '@/hooks/useOpsSites';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';
import { OptionRow } from '../form/OptionRow';
import { SearchField } from '../form/SearchField';
import { IconTile } from '../IconTile';
import { Sheet } from '../overlay/Sheet';
import { ErrorState } from '../states/ErrorState';
import { Skeleton } from '../states/Skeleton';
import { TextButton } from '../TextButton';
import { SitesEmptyState } from './SitesEmptyState';

interface Props {
  subtitle?: string;
  selectedId: string | null | undefined;
  onSelect: (siteId: string) => void;
  onClose: () => void;
  footer: ReactNode;
}

export function SiteSheet({ subtitle, selectedId, onSelect, onClose, footer }: Props): ReactNode {
  const { t } = useText();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useSites(search);
  const sites = itemsOf(query.data);

  function handleSelect(site: OpsSite): void {
    cacheSite(site);
    onSelect(site.id);
    onClose();
  }

  return (
    <Sheet title={t('opsSites.choose')} subtitle={subtitle} onClose={onClose} footer={footer}>
      <SearchField label={t('opsSites.search')} value={searchText} onChange={setSearchText} />
      <View style={styles.results}>
        {query.isPending && <Skeleton rows={2} />}
        {query.isSuccess && sites.length === 0 && <SitesEmptyState reason={search ? 'noMatch' : 'noSites'} />}
        {sites.map((site) => (
          <OptionRow
            key={site.id}
            lead={<IconTile icon={Building} size={40} />}
            title={site.name}
            subtitle={site.address}
            isSelected={site.id === selectedId}
            onPress={() => handleSelect(site)}
          />
        ))}
        {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
        {query.hasNextPage && (
          <TextButton
            label={t('common.showMore')}
            disabled={query.isFetching}
            onPress={query.fetchNextPage}
          />
        )}
      </View>
    </Sheet>
  );
}

// The minimum height limits how far the search field moves as results change.
const styles = StyleSheet.create({ results: { minHeight: 280, gap: space.md } });
