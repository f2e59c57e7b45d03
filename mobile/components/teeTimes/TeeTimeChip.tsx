import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Course, TeeTime } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { describeTeeTimeAloud } from '@/lib/descriptions';
import { joinText } from '@/lib/joinText';
import { getPrice } from '@/lib/prices';
import { getFullRoundHoles, getLocalTime } from '@/lib/slots';
import { selectIsDisconnected } from '@/store/selectors/results';
import { spacing } from '@/theme/tokens';

interface TeeTimeChipProps {
  teeTime: TeeTime;
  course: Course;
  endsAfterSunset: boolean;
  /** True when another chip has the same start. */
  showsSide: boolean;
  onPress: () => void;
}

export function TeeTimeChip({
  teeTime,
  course,
  endsAfterSunset,
  showsSide,
  onPress,
}: TeeTimeChipProps): ReactNode {
  const localization = useLocalization();
  const { t, formatTime, formatMoney } = localization;
  const isDisconnected = useAppSelector(selectIsDisconnected);
  const price = getPrice(teeTime);
  const sideName = showsSide && teeTime.sideName;
  const note = joinText([
    teeTime.holes !== getFullRoundHoles(course) && t('common.holes', { count: teeTime.holes }),
    sideName,
  ]);
  const label = joinText(
    [
      describeTeeTimeAloud(teeTime, localization),
      sideName,
      endsAfterSunset && t('teeTime.mayNotFinish'),
    ],
    ', ',
  );

  return (
    <Tile isRaised label={label} disabled={isDisconnected} onPress={onPress} style={styles.chip}>
      <Row gap="none" style={styles.timeRow}>
        <Text variant="time">{formatTime(getLocalTime(teeTime))}</Text>
        {endsAfterSunset && <Icon name="moon" size={11} color="textMuted" />}
      </Row>
      <View style={styles.priceRow}>
        {price && (
          <Text variant="captionStrong" color="accent">
            {formatMoney(price)}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {t('teeTime.open', { count: teeTime.spotsOpen })}
        </Text>
      </View>
      {note ? (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      ) : null}
    </Tile>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, justifyContent: 'flex-start', paddingHorizontal: spacing.sm },
  timeRow: { justifyContent: 'space-between' },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
