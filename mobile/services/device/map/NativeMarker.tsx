import { useEffect, useState, type ReactElement } from 'react';
import { Marker } from 'react-native-maps';
import type { MapPin } from '../../types';

/** Long enough for new content to be laid out and drawn. */
const redrawDurationMs = 500;
const center = { x: 0.5, y: 0.5 };

interface NativeMarkerProps {
  pin: MapPin;
  onPress?: (pinId: string) => void;
}

/** Android redraws a tracked marker continuously, so tracking runs only after a content change. */
export function NativeMarker({ pin, onPress }: NativeMarkerProps): ReactElement {
  const [drawnContentKey, setDrawnContentKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setDrawnContentKey(pin.contentKey), redrawDurationMs);
    return () => clearTimeout(timer);
  }, [pin.contentKey]);

  return (
    <Marker
      identifier={pin.id}
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={center}
      zIndex={pin.zIndex}
      tracksViewChanges={drawnContentKey !== pin.contentKey}
      accessibilityLabel={pin.accessibilityLabel}
      onPress={() => onPress?.(pin.id)}
    >
      {pin.content}
    </Marker>
  );
}
