import type { Localization } from '@/lib/localization';
import { selectLocalization } from '@/store/selectors/localization';
import { useAppSelector } from './useStore';

export function useLocalization(): Localization {
  return useAppSelector(selectLocalization);
}
