import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectLocationProblem } from '@/store/selectors/search';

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
