import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../types/geometry';

/** Returns a view's size and its `onLayout`. `estimatedSize` applies until the first layout. */
export function useMeasuredSize(estimatedSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }
  return [size ?? estimatedSize, handleLayout];
}
