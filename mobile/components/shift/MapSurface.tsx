import { CHECK_IN_RADIUS_M, type Point } from '@relevo/domain/geo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { colors } from '@/constants/theme';
import { SiteDrawing } from './SiteDrawing';

const SPAN_DEGREES = 0.012;

export function MapSurface({ lat, lng }: Point): ReactNode {
  // Google's map crashes without a key. Apple's needs none.
  if (Platform.OS === 'android' && Constants.expoConfig?.extra?.hasMapsKey !== true) return <SiteDrawing />;
  const centre = { latitude: lat, longitude: lng };
  return (
    <MapView
      liteMode
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
      region={{ ...centre, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
    >
      <Circle
        center={centre}
        radius={CHECK_IN_RADIUS_M}
        strokeColor={colors.navy}
        fillColor={colors.navyVeil}
      />
      <Marker coordinate={centre} pinColor={colors.navy} />
    </MapView>
  );
}
