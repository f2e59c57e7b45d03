import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DiamondRule } from '@/components/ui/DiamondRule';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useLocalization } from '@/hooks/useLocalization';
import { spacing } from '@/theme/tokens';
import { FlagIllustration } from './FlagIllustration';

export function WelcomeScreen(): ReactNode {
  const router = useRouter();
  const { t } = useLocalization();
  const { isLocating, locateDevice } = useDeviceLocation();

  function locateOrChoosePlace(): void {
    locateDevice((problem) => {
      if (problem) router.navigate({ pathname: '/places', params: { problem } });
    });
  }

  return (
    <Screen>
      <ScrollBody>
        <View style={styles.illustration}>
          <FlagIllustration />
        </View>
        <Column gap="md" style={styles.introduction}>
          <Text role="heading" variant="hero" isCentered>
            {t('common.appName')}
          </Text>
          <DiamondRule width={200} />
          <Text variant="heading" isCentered>
            {t('welcome.tagline')}
          </Text>
          <Text color="textMuted" isCentered>
            {t('welcome.locationUse')}
          </Text>
        </Column>
        <Column gap="md" style={styles.actions}>
          <Button
            variant="primary"
            icon="navigate"
            title={t('common.useMyLocation')}
            isBusy={isLocating}
            onPress={locateOrChoosePlace}
          />
          <Button title={t('common.choosePlace')} onPress={() => router.navigate('/places')} />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, minHeight: 140, marginHorizontal: -spacing.lg },
  introduction: { alignItems: 'center', paddingHorizontal: spacing.sm },
  actions: { padding: spacing.sm, paddingTop: spacing.lg, paddingBottom: 0 },
});
