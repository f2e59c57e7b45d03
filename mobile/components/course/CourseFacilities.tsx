import type { ReactNode } from 'react';
import type { Course } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { Grid, useColumnCount } from '@/components/ui/Grid';
import type { IconName } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/hooks/useLocalization';

const facilityIcons = {
  drivingRange: 'golf-outline',
  puttingGreen: 'flag-outline',
  proShop: 'bag-handle-outline',
  restaurant: 'restaurant-outline',
  clubRental: 'key-outline',
  cartRental: 'car-outline',
  lessons: 'school-outline',
  lockerRoom: 'shirt-outline',
} satisfies Record<string, IconName>;

function isKnownFacility(facility: string): facility is keyof typeof facilityIcons {
  return Object.keys(facilityIcons).includes(facility);
}

/** An operator's own facility names are shown as they were imported. */
export function CourseFacilities({ course }: { course: Course }): ReactNode {
  const { t } = useLocalization();
  const columnCount = useColumnCount(160, 2);
  if (course.facilities.length === 0) return null;

  return (
    <Section title={t('course.facilities')}>
      <Card>
        <Grid columnCount={columnCount} gap={12}>
          {course.facilities.map((facility) => (
            <IconText
              key={facility}
              icon={isKnownFacility(facility) ? facilityIcons[facility] : 'checkmark'}
              text={isKnownFacility(facility) ? t(`facilities.${facility}`) : facility}
              variant="body"
              color="text"
              iconColor="accent"
            />
          ))}
        </Grid>
      </Card>
    </Section>
  );
}
