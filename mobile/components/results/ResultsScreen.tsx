import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/hooks/useStore';
import { selectResultItems } from '@/store/selectors/results';
import { ResultsHeader } from './ResultsHeader';
import { ResultsList } from './ResultsList';
import { ResultsMap } from './ResultsMap';
import { usePlacePickerFallback } from './usePlacePickerFallback';

export function ResultsScreen(): ReactNode {
  usePlacePickerFallback();
  const [isMapShown, setIsMapShown] = useState(false);
  const hasCourses = useAppSelector((state) => selectResultItems(state).length > 0);

  const header = (
    <ResultsHeader isMapShown={isMapShown} onToggleMap={() => setIsMapShown(!isMapShown)} />
  );
  return (
    <Screen>
      {isMapShown && hasCourses ? <ResultsMap header={header} /> : <ResultsList header={header} />}
    </Screen>
  );
}
