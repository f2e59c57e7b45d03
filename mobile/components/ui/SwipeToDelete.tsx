import { useState, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { SwipeRow as UntypedChildrenSwipeRow } from 'react-native-swipe-list-view';
import { useLocalization } from '@/hooks/useLocalization';
import { useLayout } from '@/theme/LayoutContext';
import { createThemedStyles } from '@/theme/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const actionWidth = 92;

// The library's type declarations omit `children`.
const SwipeRow = UntypedChildrenSwipeRow as ComponentType<
  ComponentProps<typeof UntypedChildrenSwipeRow> & { children?: ReactNode }
>;

interface SwipeToDeleteProps {
  /** Names the item for screen readers. */
  name: string;
  onDelete: () => void;
  /** Must be opaque, and offer its own way to delete for those who cannot swipe. */
  children: ReactNode;
}

export function SwipeToDelete({ name, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { isLargeText } = useLayout();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <SwipeRow
      disableRightSwipe
      disableHiddenLayoutCalculation
      rightOpenValue={-actionWidth}
      stopRightSwipe={-actionWidth}
      swipeGestureBegan={() => setIsRevealed(true)}
      onRowDidClose={() => setIsRevealed(false)}
    >
      <View style={styles.underlay}>
        {isRevealed && (
          <Touchable
            label={t('common.deleteItem', { name })}
            onPress={onDelete}
            style={styles.action}
          >
            {isLargeText ? (
              <Icon name="trash-outline" size={24} color="onDangerFill" />
            ) : (
              <Text variant="bodyStrong" color="onDangerFill">
                {t('common.delete')}
              </Text>
            )}
          </Touchable>
        )}
      </View>
      <View>{children}</View>
    </SwipeRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  underlay: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  action: { width: actionWidth, alignItems: 'center', backgroundColor: colors.dangerFill },
}));
