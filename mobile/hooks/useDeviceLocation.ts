import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { chooseDeviceOrigin } from '@/store/locating';
import { selectLocationProblem } from '@/store/selectors/search';
import type { LocationProblem } from '@/store/slices/search';
import { useAppDispatch, useAppSelector } from './useStore';

interface DeviceLocation {
  isLocating: boolean;
  /** `onDone` is not called if the golfer has left the screen meanwhile. */
  locate: (onDone: (problem: LocationProblem | null) => void) => void;
}

export function useDeviceLocation(): DeviceLocation {
  const dispatch = useAppDispatch();
  const [isLocating, setIsLocating] = useState(false);
  const isFocused = useIsFocused();
  const isFocusedRef = useRef(isFocused);

  useEffect(() => {
    isFocusedRef.current = isFocused;
    return () => {
      isFocusedRef.current = false;
    };
  }, [isFocused]);

  function locate(onDone: (problem: LocationProblem | null) => void): void {
    setIsLocating(true);
    void dispatch(chooseDeviceOrigin()).then((problem) => {
      setIsLocating(false);
      if (isFocusedRef.current) onDone(problem);
    });
  }

  return { isLocating, locate };
}

/** Opens the Place Picker, once per run of the app, if the phone could not be located at launch. */
export function usePlacePickerFallback(): void {
  const router = useRouter();
  const isFocused = useIsFocused();
  const problem = useAppSelector(selectLocationProblem);
  const hasOpenedRef = useRef(false);

  useEffect(() => {
    if (!problem || !isFocused || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    router.push({ pathname: '/places', params: { problem } });
  }, [problem, isFocused, router]);
}
