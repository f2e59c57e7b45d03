import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useLocalization } from '@/hooks/useLocalization';
import { joinText } from '@/lib/joinText';
import { useServices } from '@/services/ServicesContext';
import { useLayout } from '@/theme/LayoutContext';
import { spacing } from '@/theme/tokens';

const minDayWidth = 66;
const captionCharacterWidth = 8.5;

interface DayStripProps {
  /** The first is today. */
  dates: string[];
  selectedDate: string;
  onSelect: (date: string) => void;
  /** A third line for a day, such as its lowest price. */
  getCaption?: (date: string) => string;
  onVisibleDatesChange?: (firstIndex: number, count: number) => void;
}

export function DayStrip({
  dates,
  selectedDate,
  onSelect,
  getCaption,
  onVisibleDatesChange,
}: DayStripProps): ReactNode {
  const { t, formatWeekday, formatDayOfMonth, formatLongDate } = useLocalization();
  const { playSelectionHaptic } = useServices();
  const { fontScale, contentWidth } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const captionLengths = dates
    .flatMap((date) => (getCaption?.(date) ?? '').split('\n'))
    .map((line) => line.length);
  const captionWidth = Math.max(...captionLengths) * captionCharacterWidth;
  const width = Math.max(minDayWidth, captionWidth) * Math.max(fontScale, 1);
  const stride = width + spacing.sm;
  const centeredOffset = Math.max(
    0,
    dates.indexOf(selectedDate) * stride - (contentWidth - width) / 2,
  );

  useEffect(() => scrollRef.current?.scrollTo({ x: centeredOffset }), [centeredOffset]);

  function reportVisibleDates(offset: number): void {
    onVisibleDatesChange?.(
      Math.max(0, Math.floor(offset / stride)),
      Math.ceil(contentWidth / stride) + 1,
    );
  }

  function handleLayout(): void {
    scrollRef.current?.scrollTo({ x: centeredOffset, animated: false });
    reportVisibleDates(centeredOffset);
  }

  function selectDate(date: string): void {
    playSelectionHaptic();
    onSelect(date);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('filters.date')}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onLayout={handleLayout}
      onScroll={(event) => reportVisibleDates(event.nativeEvent.contentOffset.x)}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map((date, index) => {
        const isSelected = date === selectedDate;
        const caption = getCaption?.(date);
        const mutedColor = isSelected ? 'accent' : 'textMuted';
        return (
          <Tile
            key={date}
            role="radio"
            aria-checked={isSelected}
            label={joinText(
              [index === 0 && t('common.today'), formatLongDate(date), caption],
              ', ',
            )}
            isHighlighted={isSelected}
            onPress={() => selectDate(date)}
            style={[styles.day, { width }]}
          >
            <Text variant="caption" color={mutedColor} isCentered>
              {index === 0 ? t('common.today') : formatWeekday(date)}
            </Text>
            <Text variant="heading" color={isSelected ? 'accent' : 'text'} isCentered>
              {formatDayOfMonth(date)}
            </Text>
            {caption !== undefined && (
              <Text variant="caption" color={mutedColor} isCentered>
                {caption || '–'}
              </Text>
            )}
          </Tile>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: { justifyContent: 'flex-start', paddingHorizontal: 2 },
});
