import type { ReactNode } from 'react';
import type { BookingMethod, Course } from '@/api/generated';
import { bookingMethodIcons } from '@/components/teeTimes/bookingMethodIcons';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch } from '@/hooks/useStore';
import { joinText } from '@/lib/joinText';
import { getDisplayHost, listBookingMethods } from '@/lib/links';
import { openBookingMethod } from '@/store/handOffs';

export function BookingMethods({ course }: { course: Course }): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();

  function describeMethod({ kind, value, note }: BookingMethod): string {
    if (kind === 'walkIn') return note ?? t('contact.walkInNote');
    return joinText([kind === 'online' ? getDisplayHost(value) : value, note]);
  }

  return (
    <Section title={t('course.waysToBook')}>
      <RowGroup>
        {listBookingMethods(course).map((method) => (
          <ListRow
            key={`${method.kind}/${method.value}`}
            icon={bookingMethodIcons[method.kind]}
            title={t(`contact.methods.${method.kind}`)}
            subtitle={describeMethod(method)}
            trailingIcon={method.kind === 'online' ? 'open-outline' : 'chevron-forward'}
            onPress={() => void dispatch(openBookingMethod(method, course))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
