import type { Coordinates, MapRegion } from '../../src/platform/types';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A centre in Web Mercator units (0 to 1), and `scale`, the width of the world in pixels. */
export interface Camera extends Point {
  scale: number;
}

const MIN_SCALE = 2 ** 12;
const MAX_SCALE = 2 ** 28;
const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

function projectToWorld({ lat, lng }: Coordinates): Point {
  const latRadians = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function projectToScreen(coordinates: Coordinates, camera: Camera, size: Size): Point {
  const worldPoint = projectToWorld(coordinates);
  return {
    x: (worldPoint.x - camera.x) * camera.scale + size.width / 2,
    y: (worldPoint.y - camera.y) * camera.scale + size.height / 2,
  };
}

export function unprojectFromScreen(point: Point, camera: Camera, size: Size): Coordinates {
  const worldX = camera.x + (point.x - size.width / 2) / camera.scale;
  const worldY = camera.y + (point.y - size.height / 2) / camera.scale;
  return {
    lat: Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (worldX - 0.5) * 360,
  };
}

/** Returns the camera with the largest scale that shows all of `region`. */
export function fitCamera(region: MapRegion, size: Size): Camera {
  const north = projectToWorld({ lat: region.lat + region.latDelta / 2, lng: region.lng });
  const south = projectToWorld({ lat: region.lat - region.latDelta / 2, lng: region.lng });
  const scale = Math.min(size.width / (region.lngDelta / 360), size.height / (south.y - north.y));
  return { ...projectToWorld(region), scale: clampValue(scale, MIN_SCALE, MAX_SCALE) };
}

export function getVisibleRegion(camera: Camera, size: Size): MapRegion {
  const northWest = unprojectFromScreen({ x: 0, y: 0 }, camera, size);
  const southEast = unprojectFromScreen({ x: size.width, y: size.height }, camera, size);
  return {
    ...unprojectFromScreen({ x: size.width / 2, y: size.height / 2 }, camera, size),
    latDelta: northWest.lat - southEast.lat,
    lngDelta: southEast.lng - northWest.lng,
  };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  return {
    ...camera,
    x: camera.x - offset.x / camera.scale,
    y: camera.y - offset.y / camera.scale,
  };
}

/** Multiplies the scale by `factor` and keeps the screen point `focus` stationary. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, size: Size): Camera {
  const scale = clampValue(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  const unitsPerPixelChange = 1 / camera.scale - 1 / scale;
  return {
    x: camera.x + (focus.x - size.width / 2) * unitsPerPixelChange,
    y: camera.y + (focus.y - size.height / 2) * unitsPerPixelChange,
    scale,
  };
}
