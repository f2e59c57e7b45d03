import mapboxLogo from 'mapbox-gl/src/css/svg/mapboxgl-ctrl-logo.svg';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';
import { LocalSvg } from 'react-native-svg/css';
import type { MapViewProps } from '../../types';
import { createTileUrlTemplate } from './mapConfig';
import { NativeMarker } from './NativeMarker';
import { getBoundingRegion } from './region';

const logoMargin = 8;

export function DeviceMapView(props: MapViewProps): ReactElement {
  const { pins, colorScheme, isInteractive, bottomInset, onPinPress } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = getBoundingRegion(pins);
  const pinIdsKey = String(pins.map((pin) => pin.id).sort());

  const fitPins = useEffectEvent(() => {
    if (region) mapRef.current?.animateToRegion(region);
  });
  useEffect(() => {
    if (isReady) fitPins();
  }, [isReady, pinIdsKey]);

  return (
    <View style={styles.container} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        userInterfaceStyle={colorScheme}
        // Android throws if padding is set before the map exists.
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
      >
        <UrlTile
          // A new overlay discards the tiles of the previous style.
          key={colorScheme}
          urlTemplate={createTileUrlTemplate(colorScheme)}
          tileSize={512}
          shouldReplaceMapContent
        />
        {pins.map((pin) => (
          <NativeMarker key={pin.id} pin={pin} onPress={onPinPress} />
        ))}
      </MapView>
      <View
        accessible
        role="img"
        aria-label="Mapbox"
        style={[styles.logo, { bottom: bottomInset + logoMargin }]}
      >
        <LocalSvg asset={mapboxLogo} width={88} height={23} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The bottom left corner holds Apple's or Google's own notice.
  logo: { position: 'absolute', right: logoMargin, pointerEvents: 'none' },
});
