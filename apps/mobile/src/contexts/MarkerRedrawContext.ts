import { createContext } from 'react';

/**
 * Android draws a map marker into a bitmap, and only for a few frames after its layout. Content
 * that appears later, such as an image, calls this function to have the bitmap drawn again.
 */
export const MarkerRedrawContext = createContext<(() => void) | undefined>(undefined);
