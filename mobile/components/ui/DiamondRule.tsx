import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme/ThemeContext';
import { Row } from './Stacks';

export function DiamondRule({ width }: { width?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden style={{ width }}>
      <View style={styles.line} />
      <View style={styles.diamond} />
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flex: 1, height: 1, opacity: 0.4, backgroundColor: colors.accent },
  diamond: {
    width: 6,
    height: 6,
    backgroundColor: colors.accent,
    transform: [{ rotate: '45deg' }],
  },
}));
