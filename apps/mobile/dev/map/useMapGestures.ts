import { useRef, type DOMAttributes, type MouseEvent } from 'react';
import type { Point } from './projection';

/** A pointer that travels further than this is a drag, not a press. */
const PRESS_SLOP_PIXELS = 4;
const WHEEL_PIXELS_PER_DOUBLING = 300;

interface MapGestureCallbacks {
  onPan(offset: Point): void;
  onZoom(factor: number, focus: Point): void;
  onPress(point: Point): void;
}

function getLocalPoint(event: MouseEvent): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function measureDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns element handlers that turn drags into pans, and wheel and double clicks into zooms. */
export function useMapGestures({
  onPan,
  onZoom,
  onPress,
}: MapGestureCallbacks): DOMAttributes<HTMLDivElement> {
  const dragRef = useRef<{ previousPoint: Point; isDragging: boolean } | null>(null);

  return {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      dragRef.current = { previousPoint: getLocalPoint(event), isDragging: false };
    },
    onPointerMove(event) {
      if (dragRef.current === null) {
        return;
      }
      const { previousPoint, isDragging } = dragRef.current;
      const point = getLocalPoint(event);
      if (isDragging || measureDistance(point, previousPoint) > PRESS_SLOP_PIXELS) {
        dragRef.current = { previousPoint: point, isDragging: true };
        onPan({ x: point.x - previousPoint.x, y: point.y - previousPoint.y });
      }
    },
    onPointerUp(event) {
      if (dragRef.current?.isDragging === false) {
        onPress(getLocalPoint(event));
      }
      dragRef.current = null;
    },
    onPointerCancel() {
      dragRef.current = null;
    },
    onWheel: (event) =>
      onZoom(2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), getLocalPoint(event)),
    onDoubleClick: (event) => onZoom(2, getLocalPoint(event)),
  };
}
