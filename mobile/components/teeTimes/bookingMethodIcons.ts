import type { BookingMethod } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';

export const bookingMethodIcons: Record<BookingMethod['kind'], IconName> = {
  online: 'globe-outline',
  phone: 'call-outline',
  email: 'mail-outline',
  walkIn: 'walk-outline',
};
