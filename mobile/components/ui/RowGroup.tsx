import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  separator: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
}));
