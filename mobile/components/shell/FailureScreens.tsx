import { useRouter, type ErrorBoundaryProps } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocalization } from '@/hooks/useLocalization';

function MessageScreen(props: ComponentProps<typeof StateMessage>): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <StateMessage {...props} />
      </ScrollBody>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocalization();
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title={t('failure.crashTitle')}
      body={t('failure.crashBody')}
      actions={[{ title: t('common.backToTeeTimes'), onPress: () => void retry() }]}
    />
  );
}

export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  const { t } = useLocalization();
  return (
    <MessageScreen
      icon="compass-outline"
      title={t('failure.notFoundTitle')}
      body={t('failure.notFoundBody')}
      actions={[{ title: t('common.backToTeeTimes'), onPress: () => router.dismissTo('/') }]}
    />
  );
}
