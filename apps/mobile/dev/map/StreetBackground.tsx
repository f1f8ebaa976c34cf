import { useId, type ReactElement } from 'react';
import type { Camera, Size } from './projection';

const TILE_SIZE = 1000;
const MIN_TILE_PIXELS = 700;
const ROTATION_DEGREES = -6;

const LIGHT_COLORS = { land: '#EEF0F3', road: '#FFFFFF', park: '#D3EBD0', water: '#B9D6FB' };
const DARK_COLORS = { land: '#1B1D21', road: '#32353C', park: '#1D3324', water: '#16304F' };

const MAIN_ROADS = 'M130 0V1000M440 0V1000M790 0V1000M0 110H1000M0 390H1000M0 900H1000';
const STREETS =
  'M20 0V1000M240 0V610M340 0V1000M560 110V1000M675 0V610M900 0V1000M240 790V1000' +
  'M0 10H1000M0 205H440M560 205H1000M0 300H1000M0 495H1000M0 800H1000';
const ALLEYS =
  'M75 110V495M185 205V390M290 10V300M390 300V600M500 10V110M500 300V495M620 205V390' +
  'M730 390V600M845 110V300M955 300V495M130 155H340M340 440H675M675 250H900M20 345H240' +
  'M440 60H790M790 445H1000M130 850H560M675 800V1000M560 950H900M20 545H340' +
  'M440 550H1000M75 495V620M185 495V620M620 495V680M845 495V620M0 750H240M790 745H1000' +
  'M75 690V1000M390 750V1000M500 750V1000M730 720V900M845 690V1000M955 690V900M560 850H1000';
const RIVER = 'M-100 650C-50 650-20 650 0 650C250 650 250 715 500 715S750 650 1000 650H1100';

interface StreetBackgroundProps {
  camera: Camera;
  size: Size;
  isDark: boolean;
}

/** Positions the tile so that it moves with the camera and repeats at each doubling of scale. */
function getPatternTransform(camera: Camera, size: Size): string {
  const tilePixels = camera.scale / 2 ** Math.floor(Math.log2(camera.scale / MIN_TILE_PIXELS));
  const worldOrigin = new DOMMatrix().rotate(-ROTATION_DEGREES).transformPoint({
    x: size.width / 2 - camera.x * camera.scale,
    y: size.height / 2 - camera.y * camera.scale,
  });
  const translation = `${worldOrigin.x % tilePixels} ${worldOrigin.y % tilePixels}`;
  return `rotate(${ROTATION_DEGREES}) translate(${translation}) scale(${tilePixels / TILE_SIZE})`;
}

/** An invented street plan. It depicts no real location. */
export function StreetBackground({ camera, size, isDark }: StreetBackgroundProps): ReactElement {
  const patternId = useId();
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  return (
    <svg
      aria-hidden
      width={size.width}
      height={size.height}
      style={{ position: 'absolute', inset: 0 }}
    >
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={getPatternTransform(camera, size)}
      >
        <g fill="none" stroke={colors.road}>
          <path d={ALLEYS} strokeWidth={1.5} />
          <path d={STREETS} strokeWidth={4} />
          <path d={RIVER} stroke={colors.park} strokeWidth={76} />
          <path d={RIVER} stroke={colors.water} strokeWidth={52} />
          <path d={MAIN_ROADS} strokeWidth={11} />
        </g>
        <g fill={colors.park}>
          <rect x={454} y={124} width={96} height={166} rx={14} />
          <rect x={804} y={310} width={86} height={66} rx={14} />
          <rect x={144} y={914} width={86} height={80} rx={14} />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={colors.land} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
