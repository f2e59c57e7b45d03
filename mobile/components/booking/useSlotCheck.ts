import { useEffect, useState } from 'react';
import type { TeeTime } from '@/api/generated';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getLocalDate, type Slot } from '@/lib/slots';
import { recheckSheet } from '@/store/availabilityLoads';
import { selectAvailabilityEntry } from '@/store/slices/availability';

export type CheckStatus = 'checking' | 'checked' | 'failed';

const noTeeTimes: TeeTime[] = [];

interface SlotCheck {
  status: CheckStatus;
  /** The day's tee times as the golfer saw them before the sheet opened. */
  seenTeeTimes: TeeTime[];
  currentTeeTimes: TeeTime[];
  retry: () => void;
}

/** Refetches the slot's day when the sheet opens, and again when the app resumes or reconnects. */
export function useSlotCheck(slot: Slot): SlotCheck {
  const dispatch = useAppDispatch();
  const { courseId } = slot;
  const date = getLocalDate(slot);
  const revalidationCount = useAppSelector((state) => state.device.revalidationCount);
  const currentTeeTimes = useAppSelector(
    (state) => selectAvailabilityEntry(state, courseId, date)?.sheet?.teeTimes ?? noTeeTimes,
  );
  const [seenTeeTimes] = useState(currentTeeTimes);
  const [status, setStatus] = useState<CheckStatus>('checking');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    void dispatch(recheckSheet(courseId, date)).then((hasSucceeded) =>
      setStatus(hasSucceeded ? 'checked' : 'failed'),
    );
  }, [dispatch, courseId, date, revalidationCount, retryCount]);

  function retryCheck(): void {
    setStatus('checking');
    setRetryCount(retryCount + 1);
  }

  return { status, seenTeeTimes, currentTeeTimes, retry: retryCheck };
}
