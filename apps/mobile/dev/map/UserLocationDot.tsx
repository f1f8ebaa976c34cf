import { useEffect, useState, type ReactElement } from 'react';
import type { Coordinates } from '../../src/platform/types';
import { projectToScreen, type Camera, type Size } from './projection';

interface UserLocationDotProps {
  camera: Camera;
  size: Size;
}

export function UserLocationDot({ camera, size }: UserLocationDotProps): ReactElement | null {
  const [coordinates, setCoordinates] = useState<Coordinates | null>(null);

  useEffect(() => {
    const watchId = navigator.geolocation.watchPosition(({ coords }) =>
      setCoordinates({ lat: coords.latitude, lng: coords.longitude }),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  }, []);

  if (coordinates === null) {
    return null;
  }
  const { x, y } = projectToScreen(coordinates, camera, size);
  return (
    <svg
      aria-hidden
      width={40}
      height={40}
      style={{ position: 'absolute', left: x - 20, top: y - 20 }}
    >
      <circle cx={20} cy={20} r={20} fill="#0A84FF" opacity={0.18} />
      <circle cx={20} cy={20} r={7.5} fill="#0A84FF" stroke="#FFFFFF" strokeWidth={3} />
    </svg>
  );
}
