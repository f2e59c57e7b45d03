import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CourseMap } from '@/components/map/CourseMap';
import { PinMarker } from '@/components/map/PinMarker';
import { useHasScrollingHeader } from '@/components/search/useHasScrollingHeader';
import { ScrollBody } from '@/components/ui/Screen';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { joinText } from '@/lib/joinText';
import type { ResultItem } from '@/lib/results';
import { getLocalTime } from '@/lib/slots';
import type { MapPin } from '@/services/types';
import { selectSortedItems } from '@/store/selectors/results';
import { spacing } from '@/theme/tokens';
import { CourseCard } from './CourseCard';

/** The part of the map that the selected course's card usually covers. */
const cardOverlayHeight = 170;

export function ResultsMap({ header }: { header: ReactElement }): ReactNode {
  const { formatTime } = useLocalization();
  const hasScrollingHeader = useHasScrollingHeader();
  const items = useAppSelector(selectSortedItems);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedItem = items.find((item) => item.course.id === selectedId) ?? items[0];

  function createPin(item: ResultItem): MapPin {
    const { id, lat, lng, name } = item.course;
    const time = item.teeTimes[0] && formatTime(getLocalTime(item.teeTimes[0]));
    const isSelected = item === selectedItem;
    return {
      id,
      lat,
      lng,
      accessibilityLabel: joinText([name, time], ', '),
      content: <PinMarker time={time} isSelected={isSelected} />,
      contentKey: `${time}/${isSelected}`,
      zIndex: isSelected ? 2 : Number(Boolean(time)),
    };
  }

  const mapProps = { pins: items.map(createPin), isInteractive: true, onPinPress: setSelectedId };
  const card = selectedItem && <CourseCard item={selectedItem} />;

  if (hasScrollingHeader) {
    return (
      <ScrollBody isAboveBar contentContainerStyle={styles.scrollBody}>
        {header}
        <CourseMap {...mapProps} bottomInset={0} style={styles.inlineMap} />
        {card}
      </ScrollBody>
    );
  }
  return (
    <>
      <View style={styles.header}>{header}</View>
      <CourseMap {...mapProps} bottomInset={cardOverlayHeight} style={styles.fullMap} />
      <View style={styles.cardOverlay}>{card}</View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  fullMap: { flex: 1 },
  scrollBody: { gap: spacing.sm },
  inlineMap: { minHeight: 300, marginHorizontal: -spacing.lg },
  cardOverlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.md },
});
