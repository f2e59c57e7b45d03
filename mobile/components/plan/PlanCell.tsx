import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Course } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useLocalization } from '@/hooks/useLocalization';
import { joinText } from '@/lib/joinText';
import type { PlanDay } from '@/lib/plan';
import { buildCoursePath } from '@/lib/routes';
import { getFullRoundHoles, pickDistinctStarts } from '@/lib/slots';
import { createThemedStyles } from '@/theme/ThemeContext';
import type { PlanLayout } from './usePlanLayout';

interface PlanCellProps {
  course: Course;
  day: PlanDay;
  isCheapest: boolean;
  layoutKind: PlanLayout['kind'];
}

export function PlanCell({ course, day, isCheapest, layoutKind }: PlanCellProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { t, formatMoney, formatSpokenMoney, formatLongDate, formatWeekdayAndDay } =
    useLocalization();
  if (day.status === 'loading') return <Skeleton height={layoutKind === 'table' ? 52 : 68} />;

  const { date, lowestPrice: price } = day;
  const startCount = pickDistinctStarts(day.teeTimes).length;
  const emptyText = t(day.status === 'unavailableError' ? 'plan.unknown' : 'plan.none');
  const countText = startCount > 0 ? t('plan.times', { count: startCount }) : emptyText;
  const lengthText =
    price && price.holes !== getFullRoundHoles(course) && t('common.holes', { count: price.holes });
  const spokenPrice = price && t('plan.from', { price: formatSpokenMoney(price) });
  const label = joinText(
    [
      course.name,
      formatLongDate(date),
      countText,
      spokenPrice,
      lengthText,
      isCheapest && t('plan.cheapest'),
    ],
    ', ',
  );
  const isList = layoutKind === 'list';
  const captionProps = { variant: 'caption', color: 'textMuted', isCentered: !isList } as const;

  return (
    <Tile
      isRaised
      isHighlighted={isCheapest}
      label={label}
      onPress={() => router.navigate(buildCoursePath(course.id, date))}
      style={!isList && styles.cell}
    >
      {layoutKind !== 'table' && <Text {...captionProps}>{formatWeekdayAndDay(date)}</Text>}
      <Text variant="control" color={isCheapest ? 'accent' : 'text'} isCentered={!isList}>
        {price ? formatMoney(price) : '–'}
      </Text>
      <Text {...captionProps}>{countText}</Text>
      {lengthText && <Text {...captionProps}>{lengthText}</Text>}
      {isCheapest && (
        <View style={styles.cheapestMark}>
          <Icon name="arrow-down" size={10} color="onAccentFill" />
        </View>
      )}
    </Tile>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flexGrow: 1, justifyContent: 'flex-start', paddingHorizontal: 1 },
  cheapestMark: {
    position: 'absolute',
    top: -6,
    right: -4,
    padding: 2,
    borderRadius: 99,
    backgroundColor: colors.accentFill,
  },
}));
