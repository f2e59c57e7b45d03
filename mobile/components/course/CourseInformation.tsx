import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Course } from '@/api/generated';
import { CourseMap } from '@/components/map/CourseMap';
import { FlagMarker } from '@/components/map/PinMarker';
import { Card } from '@/components/ui/Card';
import { Grid, useColumnCount } from '@/components/ui/Grid';
import type { IconName } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch } from '@/hooks/useStore';
import { describeAddress } from '@/lib/addresses';
import type { MapPin } from '@/services/types';
import { openDirections } from '@/store/handOffs';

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

export function CourseLocation({ course }: { course: Course }): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const { id, lat, lng, name } = course;
  const content = <FlagMarker />;
  const pin: MapPin = {
    id,
    lat,
    lng,
    accessibilityLabel: name,
    content,
    contentKey: id,
    zIndex: 0,
  };

  return (
    <Section title={t('course.location')}>
      <RowGroup>
        <CourseMap pins={[pin]} isInteractive={false} bottomInset={0} style={styles.map} />
        <ListRow
          icon="navigate-outline"
          title={t('contact.buttons.walkIn')}
          subtitle={describeAddress(course)}
          trailingIcon="open-outline"
          onPress={() => void dispatch(openDirections(course))}
        />
      </RowGroup>
    </Section>
  );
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

const styles = StyleSheet.create({ map: { minHeight: 170 } });
