import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { CourseHeading } from '@/components/search/CourseHeading';
import { CardAvailability } from '@/components/teeTimes/CardAvailability';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import type { RoundPrice } from '@/lib/prices';
import type { ResultItem } from '@/lib/results';
import { buildCoursePath } from '@/lib/routes';
import { selectMatchCriteria } from '@/store/selectors/results';

/** The three times on a card need not include the price by which it is sorted. */
function LowestPrice({ price }: { price: RoundPrice | null }): ReactNode {
  const { t, formatMoney } = useLocalization();
  const text = price
    ? t('results.lowestPrice', {
        price: formatMoney(price),
        holes: t('common.holes', { count: price.holes }),
      })
    : t('teeTime.noPrice');
  return (
    <IconText
      icon="pricetag-outline"
      variant="secondaryStrong"
      color={price ? 'accent' : 'textMuted'}
      text={text}
    />
  );
}

export const CourseCard = memo(function CourseCard({ item }: { item: ResultItem }): ReactNode {
  const router = useRouter();
  const { filters } = useAppSelector(selectMatchCriteria);
  const isSortedByPrice = useAppSelector((state) => state.search.sortOrder === 'price');
  const openCourse = (): void => router.navigate(buildCoursePath(item.course.id, filters.date));

  return (
    <Card onPress={openCourse}>
      <CourseHeading course={item.course} distance={item.distance} onPress={openCourse} />
      {isSortedByPrice && item.status === 'available' && <LowestPrice price={item.lowestPrice} />}
      <CardAvailability course={item.course} matches={item} filters={filters} />
    </Card>
  );
});
