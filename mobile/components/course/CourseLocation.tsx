import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Course } from '@/api/generated';
import { CourseMap } from '@/components/map/CourseMap';
import { FlagMarker } from '@/components/map/PinMarker';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch } from '@/hooks/useStore';
import { describeAddress } from '@/lib/addresses';
import type { MapPin } from '@/services/types';
import { openDirections } from '@/store/handOffs';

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

const styles = StyleSheet.create({ map: { minHeight: 170 } });
