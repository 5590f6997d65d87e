import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Yamap, YamapInstance } from 'react-native-yamap-plus';
import { i18n } from '../../i18n/index.js';
import { MapView } from './MapView.js';

const MONAS = { lat: -6.1754, lng: 106.8272 };
const at = (eastM, northM) => offsetPoint(MONAS, eastM, northM);
const inMapKit = ({ lat, lng }) => ({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lng, 6) });
const triangle = (reachM) => [at(-reachM, -reachM), at(reachM, -reachM), at(0, reachM)];
const OVERLAYS = {
  lines: [{ id: 'gap', points: [MONAS, at(300, 0)], color: '#274DD3', dashed: true }],
  areas: [{ id: 'zone', rings: [triangle(200), triangle(50)], color: '#DC2626' }],
  pins: [{ id: 'hole', ...MONAS, color: '#C76A00', label: 'Pothole' }],
};

const native = (name) => screen.UNSAFE_queryByType(name)?.props;
const emit = (event, nativeEvent) => act(() => native('YamapView')[event]({ nativeEvent }));

async function showMap(key, props) {
  process.env.EXPO_PUBLIC_YANDEX_MAPKIT_KEY = key;
  render(
    <I18nextProvider i18n={i18n}>
      <MapView interactive label="Map" center={MONAS} {...OVERLAYS} {...props} />
    </I18nextProvider>,
  );
  await act(async () =>
    fireEvent(screen.getByLabelText('Map'), 'layout', {
      nativeEvent: { layout: { width: 360, height: 400 } },
    }),
  );
}

const isPlain = () =>
  screen.queryAllByTestId(/^map-(line|area)$/, { includeHiddenElements: true }).length === 2;

test('without a key MapKit is never touched, and a screen reader can select a pin', async () => {
  const onSelect = jest.fn();
  await showMap('', { onSelect });
  expect([YamapInstance.init.mock.calls, native('YamapView'), isPlain()]).toEqual([[], undefined, true]);
  fireEvent(screen.getByRole('button', { name: 'Pothole' }), 'accessibilityAction');
  expect(onSelect).toHaveBeenCalledWith('hole');
});

test('when MapKit fails to start, the plain map stays', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  YamapInstance.init.mockRejectedValueOnce(new Error('No native library'));
  await showMap('key');
  expect([YamapInstance.init.mock.calls, native('YamapView'), isPlain()]).toEqual([
    [['key']],
    undefined,
    true,
  ]);
});

test('MapKit gets every overlay, and takes over once it has loaded tiles', async () => {
  const listeners = { onSelect: jest.fn(), onLongPress: jest.fn(), onViewChange: jest.fn() };
  await showMap('key', { dark: true, ...listeners });
  expect(native('YamapView')).toMatchObject({ nightMode: true, initialRegion: inMapKit(MONAS) });
  expect(native('MarkerView')).toMatchObject({ point: inMapKit(MONAS), handled: false });
  expect(native('PolygonView')).toMatchObject({
    fillColor: '#DC262638',
    innerRings: [triangle(50).map(inMapKit)],
  });
  const line = native('PolylineView');
  expect(line).toMatchObject({ points: OVERLAYS.lines[0].points.map(inMapKit), dashLength: 6 });
  expect(isPlain()).toBe(true);
  emit('onMapLoaded', {});
  expect(isPlain()).toBe(false);

  const point = { lat: -6.17541, lon: 106.82721 };
  emit('onCameraPositionChangeEnd', { point, zoom: 17, reason: 'GESTURES', finished: true });
  const [west, , east] = listeners.onViewChange.mock.lastCall[0];
  expect(east - west).toBeCloseTo((360 * 360) / (256 * 2 ** 17), 8);
  expect(Yamap.commands.setCenter).not.toHaveBeenCalled();
  await act(async () => fireEvent.press(screen.getByLabelText(i18n.t('map.zoomIn'))));
  expect(Yamap.commands.setCenter.mock.calls).toEqual([[inMapKit({ lat: point.lat, lng: point.lon }), 18]]);

  emit('onMapPress', point);
  emit('onMapLongPress', point);
  expect(listeners.onSelect.mock.calls).toEqual([['hole']]);
  expect(listeners.onLongPress.mock.calls).toEqual([[{ lat: point.lat, lng: point.lon }]]);
  expect(native('PolylineView').points).toBe(line.points);
});

test("a planned route keeps its roads' credit over MapKit's tiles", async () => {
  await showMap('key', { showsRoute: true });
  emit('onMapLoaded', {});
  expect(screen.getAllByText(/OpenStreetMap/)).toHaveLength(1);
});
