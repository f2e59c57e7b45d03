import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { chooseDeviceOrigin } from '@/store/locating';
import type { LocationProblem } from '@/store/slices/search';
import { useAppDispatch } from './useStore';

interface DeviceLocation {
  isLocating: boolean;
  /** `onDone` is not called if the golfer has left the screen meanwhile. */
  locateDevice: (onDone: (problem: LocationProblem | null) => void) => void;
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

  function locateDevice(onDone: (problem: LocationProblem | null) => void): void {
    setIsLocating(true);
    void dispatch(chooseDeviceOrigin()).then((problem) => {
      setIsLocating(false);
      if (isFocusedRef.current) onDone(problem);
    });
  }

  return { isLocating, locateDevice };
}
