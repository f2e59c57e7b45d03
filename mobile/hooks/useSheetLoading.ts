import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { loadCachedSheet, loadSheets } from '@/store/availabilityLoads';
import { useAppDispatch, useAppSelector } from './useStore';

/** A first cache read makes the server fetch the missing dates, and a later one collects them. */
const cacheReadDelaysMs = [300, 2000, 6000];

/** Null while nothing should load. Changes when the app resumes, reconnects or retries. */
function useLoadGeneration(): number | null {
  const isFocused = useIsFocused();
  const generation = useAppSelector(({ device }) =>
    device.isOnline ? device.revalidationCount : null,
  );
  return isFocused ? generation : null;
}

/** Keeps the sheets of live courses loaded while the screen has the focus. Pass stable arrays. */
export function useSheetLoading(courseIds: string[], dates: string[], priority: number): void {
  const dispatch = useAppDispatch();
  const generation = useLoadGeneration();

  useEffect(() => {
    if (generation === null) return;
    const controller = new AbortController();
    for (const date of dates) {
      void dispatch(loadSheets({ courseIds, date, priority, signal: controller.signal }));
    }
    return () => controller.abort();
  }, [dispatch, generation, courseIds, dates, priority]);
}

/** Like `useSheetLoading`, but from the server's cache only, so that it delays no other request. */
export function useCachedSheetLoading(courseId: string, dates: string[]): void {
  const dispatch = useAppDispatch();
  const generation = useLoadGeneration();

  useEffect(() => {
    if (generation === null) return;
    const controller = new AbortController();
    function readCache(): void {
      for (const date of dates) void dispatch(loadCachedSheet(courseId, date, controller.signal));
    }
    const timers = cacheReadDelaysMs.map((delayMs) => setTimeout(readCache, delayMs));
    return () => {
      timers.forEach((timer) => clearTimeout(timer));
      controller.abort();
    };
  }, [dispatch, generation, courseId, dates]);
}
