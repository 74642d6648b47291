import { fireEvent, render, screen } from '@testing-library/react-native';
import type * as React from 'react';
import type * as ReactNative from 'react-native';

import type { MapViewProps } from '../../map';
import { NativeMapView } from '../NativeMapView';

const mockFlyTo = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = jest.requireActual<typeof React>('react');
  const { View } = jest.requireActual<typeof ReactNative>('react-native');
  const componentNames = ['Camera', 'GeoJSONSource', 'Images', 'Layer', 'Map'];
  return Object.fromEntries(
    componentNames.map(name => [
      name,
      function MockComponent({ ref, ...props }: { ref?: React.Ref<unknown> }) {
        useImperativeHandle(ref, () => ({ flyTo: mockFlyTo }));
        return <View testID={name} {...props} />;
      },
    ]),
  );
});

const PROPS: MapViewProps = {
  mapStyle: { version: 8, sources: {}, layers: [] },
  images: { flame: 'data:image/png;base64,AA==' },
  overlays: [
    {
      id: 'pins',
      data: { type: 'FeatureCollection', features: [] },
      layers: [{ id: 'disc', type: 'circle' }],
    },
  ],
  camera: { center: [-93.52, 42.1], zoom: 14 },
  onPress: jest.fn(),
  onMoveStart: jest.fn(),
  onMoveEnd: jest.fn(),
};

beforeEach(() => {
  render(<NativeMapView {...PROPS} />);
  jest.clearAllMocks();
});

test('nests the layers of an overlay in its source', () => {
  expect(screen.getByTestId('GeoJSONSource')).toContainElement(screen.getByTestId('Layer'));
});

test('registers images at their pixel ratio', () => {
  expect(screen.getByTestId('Images')).toHaveProp('images', {
    flame: { source: { uri: 'data:image/png;base64,AA==', scale: 3 } },
  });
});

test('reports a press east of the antimeridian with a wrapped longitude', () => {
  fireEvent(screen.getByTestId('Map'), 'press', { nativeEvent: { lngLat: [181, -16] } });

  expect(PROPS.onPress).toHaveBeenCalledWith([-179, -16]);
});

test('reports the start of a camera move', () => {
  fireEvent(screen.getByTestId('Map'), 'regionWillChange');

  expect(PROPS.onMoveStart).toHaveBeenCalledTimes(1);
});

test('reports the camera at the end of a move', () => {
  const nativeEvent = { center: [10, 50], zoom: 12, bearing: 0 };

  fireEvent(screen.getByTestId('Map'), 'regionDidChange', { nativeEvent });

  expect(PROPS.onMoveEnd).toHaveBeenCalledWith({ center: [10, 50], zoom: 12 });
});

test('returns to an equal camera that is requested again', () => {
  screen.rerender(<NativeMapView {...PROPS} camera={{ ...PROPS.camera }} />);

  expect(mockFlyTo).toHaveBeenCalledWith({ center: [-93.52, 42.1], zoom: 14, duration: 500 });
});

test('keeps the user’s view when only the overlays change', () => {
  screen.rerender(<NativeMapView {...PROPS} overlays={[...PROPS.overlays]} />);

  expect(mockFlyTo).not.toHaveBeenCalled();
});
