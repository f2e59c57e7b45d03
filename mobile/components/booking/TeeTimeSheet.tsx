import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoursePlaceholder } from '@/components/course/CoursePlaceholder';
import { Sheet } from '@/components/shell/Sheet';
import { IconButton } from '@/components/ui/IconButton';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useCourse } from '@/hooks/useCourse';
import { useLocalization } from '@/hooks/useLocalization';
import { teeTimeParamsSchema } from '@/lib/routes';
import { getSlotKey, type Slot } from '@/lib/slots';
import { spacing } from '@/theme/tokens';
import { SlotBooking } from './SlotBooking';

function SlotLoader({ players, ...slot }: Slot & { players: number }): ReactNode {
  const { course, problem, retry } = useCourse(slot.courseId);
  if (!course) return <CoursePlaceholder problem={problem} onRetry={retry} />;
  return <SlotBooking course={course} initialSlot={slot} initialPlayers={players} />;
}

export function TeeTimeSheet(): ReactNode {
  const closeScreen = useCloseScreen();
  const { t } = useLocalization();
  const { data: params } = teeTimeParamsSchema.safeParse(useLocalSearchParams());
  return (
    <Sheet>
      {params ? (
        <SlotLoader key={getSlotKey(params)} {...params} />
      ) : (
        <CoursePlaceholder problem="notFound" />
      )}
      <View style={styles.closeButton}>
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.close')}
          onPress={closeScreen}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
