import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapViewProps } from '@/services/types';

const palettes = {
  dark: { land: '#16171a', woods: '#171d19', sea: '#070d15', road: '#2b2d32' },
  light: { land: '#f0efea', woods: '#e2e9d9', sea: '#cbd9df', road: '#ffffff' },
};

const pinFrameSize = 240;
const edgePadding = 48;

/** The position of `value` between the smallest and largest of `values`. */
function toPercentage(value: number, values: number[]): DimensionValue {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return `${range === 0 ? 50 : (100 * (value - minimum)) / range}%`;
}

/** Stretches the pins' bounding box over a drawn coast that depicts no real place. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const { pins, colorScheme, isInteractive, bottomInset, onPinPress } = props;
  const palette = palettes[colorScheme];
  const xValues = pins.map((pin) => pin.lng);
  const yValues = pins.map((pin) => -pin.lat);

  return (
    <View testID="map" style={[styles.map, { backgroundColor: palette.land }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 540"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path
          fill={palette.woods}
          d="M0 60C50 30 90 70 70 130S20 200 0 190ZM170 0H330C350 60 290 130 230 120S150 60 170 0ZM320 210C350 180 390 190 390 190V290C350 300 300 250 320 210Z"
        />
        <Path fill={palette.sea} d="M0 470C70 420 130 460 210 420S320 380 390 360V540H0Z" />
        <Path
          fill="none"
          stroke={palette.road}
          strokeWidth={3.5}
          d="M0 420C70 370 130 410 200 372S320 335 390 312"
        />
        <Path
          fill="none"
          stroke={palette.road}
          strokeWidth={1.5}
          d="M112 0C84 100 140 240 120 392M300 0C318 120 246 210 272 343M0 250C80 270 180 200 272 236S360 150 390 140"
        />
      </Svg>
      <View style={[styles.pinArea, { bottom: edgePadding + bottomInset }]}>
        {pins.map((pin) => (
          <View
            key={pin.id}
            style={[
              styles.pinFrame,
              {
                left: toPercentage(pin.lng, xValues),
                top: toPercentage(-pin.lat, yValues),
                zIndex: pin.zIndex,
              },
            ]}
          >
            <Pressable
              role={isInteractive ? 'button' : 'img'}
              aria-label={pin.accessibilityLabel}
              disabled={!isInteractive}
              onPress={() => onPinPress?.(pin.id)}
            >
              {pin.content}
            </Pressable>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  pinArea: { position: 'absolute', top: edgePadding, left: edgePadding, right: edgePadding },
  pinFrame: {
    position: 'absolute',
    width: pinFrameSize,
    height: pinFrameSize,
    marginLeft: -pinFrameSize / 2,
    marginTop: -pinFrameSize / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
