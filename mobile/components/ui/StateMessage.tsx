import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stacks';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  title: string;
  body?: string;
  /** The first is the main action. */
  actions?: Pick<ButtonProps, 'title' | 'onPress' | 'isBusy'>[];
}

/** An empty or failed state, with its next steps. */
export function StateMessage({ icon, title, body, actions = [] }: StateMessageProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.container}>
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <Icon name={icon} size={28} />
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {body ? (
        <Text color="textMuted" isCentered>
          {body}
        </Text>
      ) : null}
      <Column style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.title} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xl,
  },
  outerRing: { padding: spacing.sm, borderRadius: 48, borderWidth: 1, borderColor: colors.border },
  innerRing: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 36,
    backgroundColor: colors.accentTint,
  },
  actions: { alignSelf: 'stretch', marginTop: spacing.sm },
}));
