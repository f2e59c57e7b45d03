import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { ResultItem } from '@/lib/results';

/** Covers the gap between a finger lifting and the momentum scroll that follows it. */
const releaseDelayMs = 250;

interface StableOrder {
  orderedItems: ResultItem[];
  interactionHandlers: ScrollViewProps;
}

/** Keeps the order of `items` during a touch or a scroll. Their content still updates. */
export function useStableOrder(items: ResultItem[]): StableOrder {
  const [heldIds, setHeldIds] = useState<string[] | null>(null);
  const releaseTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isDraggingRef = useRef(false);

  useEffect(() => () => clearTimeout(releaseTimerRef.current), []);

  function hold(): void {
    clearTimeout(releaseTimerRef.current);
    setHeldIds((ids) => ids ?? items.map((item) => item.course.id));
  }

  function release(): void {
    if (isDraggingRef.current) return;
    clearTimeout(releaseTimerRef.current);
    releaseTimerRef.current = setTimeout(() => setHeldIds(null), releaseDelayMs);
  }

  const getHeldIndex = (item: ResultItem): number => heldIds?.indexOf(item.course.id) ?? -1;
  const keepsOrder = items.every((item) => getHeldIndex(item) >= 0);
  return {
    orderedItems: keepsOrder
      ? [...items].sort((first, second) => getHeldIndex(first) - getHeldIndex(second))
      : items,
    interactionHandlers: {
      onTouchStart: hold,
      onTouchEnd: release,
      // A native scroll view cancels the touch when it starts to drag.
      onTouchCancel: release,
      onScrollBeginDrag: () => {
        isDraggingRef.current = true;
        hold();
      },
      onScrollEndDrag: () => {
        isDraggingRef.current = false;
        release();
      },
      onMomentumScrollBegin: hold,
      onMomentumScrollEnd: release,
    },
  };
}
