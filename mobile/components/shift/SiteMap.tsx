import type { Site } from '@relevo/domain/api/shift';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Text } from '../Text';
import { MapSurface } from './MapSurface';

export function SiteMap({ site }: { site: Pick<Site, 'name' | 'address' | 'lat' | 'lng'> }): ReactNode {
  const { t } = useText();
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('common.siteMap', { site: site.name })} style={styles.map}>
        <MapSurface lat={site.lat} lng={site.lng} />
      </View>
      <View style={styles.address}>
        <Text variant="label">{site.name}</Text>
        <Text variant="caption" muted selectable>
          {site.address}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  map: { height: 168, pointerEvents: 'none' },
  address: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
