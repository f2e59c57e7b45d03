import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useServices } from '@/services/ServicesContext';
import type { PermissionStatus } from '@/services/types';
import { openSystemSettings } from '@/store/handOffs';

export function LocationPermissionRow(): ReactNode {
  const dispatch = useAppDispatch();
  const { location } = useServices();
  const { t } = useLocalization();
  const isFocused = useIsFocused();
  const revalidationCount = useAppSelector((state) => state.device.revalidationCount);
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  // The permission changes on other screens and in the system's settings.
  useEffect(() => {
    location.getPermission().then(setPermission, () => setPermission(null));
  }, [location, isFocused, revalidationCount]);

  return (
    <ListRow
      icon="navigate-outline"
      title={permission ? t(`settings.permissions.${permission}`) : t('settings.location')}
      subtitle={t('settings.openSystemSettings')}
      trailingIcon="open-outline"
      onPress={() => void dispatch(openSystemSettings())}
    />
  );
}
