import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { MapSurface } from '@/components/shift/MapSurface';
import { SiteDrawing } from '@/components/shift/SiteDrawing';

const COORDINATE = { latitude: 41.867, longitude: -87.6393 };

function renderMap({ hasMapsKey }: { hasMapsKey: boolean }) {
  Constants.expoConfig!.extra = { hasMapsKey };
  render(<MapSurface lat={COORDINATE.latitude} lng={COORDINATE.longitude} />);
}

test('the marker is at the site', () => {
  renderMap({ hasMapsKey: true });
  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual(COORDINATE);
});

test('the circle shows the check-in radius', () => {
  renderMap({ hasMapsKey: true });
  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ center: COORDINATE, radius: 500 });
});

test('without a maps key, iOS shows the map and Android the drawing', () => {
  const expectedComponent = Platform.OS === 'ios' ? MapView : SiteDrawing;
  renderMap({ hasMapsKey: false });
  expect(screen.UNSAFE_queryAllByType(expectedComponent)).toHaveLength(1);
});
