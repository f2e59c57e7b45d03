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
  const [frozenIds, setFrozenIds] = useState<string[] | null>(null);
  const releaseTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isDraggingRef = useRef(false);

  useEffect(() => () => clearTimeout(releaseTimerRef.current), []);

  function freezeOrder(): void {
    clearTimeout(releaseTimerRef.current);
    setFrozenIds((ids) => ids ?? items.map((item) => item.course.id));
  }

  function releaseOrder(): void {
    if (isDraggingRef.current) return;
    clearTimeout(releaseTimerRef.current);
    releaseTimerRef.current = setTimeout(() => setFrozenIds(null), releaseDelayMs);
  }

  const getFrozenIndex = (item: ResultItem): number => frozenIds?.indexOf(item.course.id) ?? -1;
  const keepsOrder = items.every((item) => getFrozenIndex(item) >= 0);
  return {
    orderedItems: keepsOrder
      ? [...items].sort((first, second) => getFrozenIndex(first) - getFrozenIndex(second))
      : items,
    interactionHandlers: {
      onTouchStart: freezeOrder,
      onTouchEnd: releaseOrder,
      // A native scroll view cancels the touch when it starts to drag.
      onTouchCancel: releaseOrder,
      onScrollBeginDrag: () => {
        isDraggingRef.current = true;
        freezeOrder();
      },
      onScrollEndDrag: () => {
        isDraggingRef.current = false;
        releaseOrder();
      },
      onMomentumScrollBegin: freezeOrder,
      onMomentumScrollEnd: releaseOrder,
    },
  };
}
