import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../../src/platform/types';
import type { Point } from './projection';

interface FakeMarkerProps {
  marker: MapMarker;
  point: Point;
}

export function FakeMarker({ marker, point }: FakeMarkerProps): ReactElement {
  const style: CSSProperties = {
    position: 'absolute',
    left: point.x,
    top: point.y,
    zIndex: marker.zIndex ?? 0,
    width: 'max-content',
    padding: 0,
    border: 0,
    background: 'none',
    translate: marker.anchor === 'bottom' ? '-50% -100%' : '-50% -50%',
  };
  const content = <View style={{ pointerEvents: 'none' }}>{marker.content}</View>;

  if (!marker.onPress) {
    return (
      <div role="img" aria-label={marker.accessibilityLabel} style={style}>
        {content}
      </div>
    );
  }
  return (
    <button
      type="button"
      aria-label={marker.accessibilityLabel}
      style={{ ...style, cursor: 'pointer' }}
      onPointerDown={(event) => event.stopPropagation()}
      onClick={() => marker.onPress?.()}
    >
      {content}
    </button>
  );
}
