import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import { useTheme } from '@theme';
import type { SiteMapProps } from './types';

const MAX_SPAN_DEGREES = 90;

function regionOf({ lat, lon, zoom }: SiteMapProps['focus']): Region {
  // A region that reaches past a pole is an error on iOS.
  const span = Math.min(MAX_SPAN_DEGREES, 360 / 2 ** zoom, 2 * (90 - Math.abs(lat)));
  return { latitude: lat, longitude: lon, latitudeDelta: span, longitudeDelta: span };
}

export function SystemMap({ pin, focus, onPick }: SiteMapProps) {
  const { colors } = useTheme();
  const map = useRef<MapView>(null);
  useEffect(() => map.current?.animateToRegion(regionOf(focus)), [focus]);

  const pick = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPick({ lat: coordinate.latitude, lon: coordinate.longitude });

  return (
    <MapView
      ref={map}
      testID="system-map"
      initialRegion={regionOf(focus)}
      userInterfaceStyle="dark"
      // iOS ignores the colour, and would flash white.
      loadingEnabled={Platform.OS === 'android'}
      loadingBackgroundColor={colors.page}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={pick}
      onLongPress={pick}
      onPoiClick={pick}
      style={StyleSheet.absoluteFill}>
      {pin && (
        <Marker
          testID="map-pin"
          coordinate={{ latitude: pin.lat, longitude: pin.lon }}
          pinColor={colors.accent}
          draggable
          onDragEnd={pick}
        />
      )}
    </MapView>
  );
}
