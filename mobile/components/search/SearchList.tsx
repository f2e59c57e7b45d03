import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import type { ResultItem } from '@/lib/results';
import { spacing } from '@/theme/tokens';

export const initialRowCount = 5;

interface SearchListProps extends FlatListProps<ResultItem> {
  /** Fixed above the list. At large text it would fill the screen, so it scrolls away. */
  header: ReactElement;
  /** Scrolls with the list, above its first row. */
  introduction?: ReactNode;
}

export function SearchList({ header, introduction, ...props }: SearchListProps): ReactNode {
  const { isLargeText } = useLayout();
  const listRef = useRef<FlatList<ResultItem>>(null);
  useScrollToTop(listRef);

  return (
    <>
      {!isLargeText && <View style={styles.fixedHeader}>{header}</View>}
      <FlatList
        ref={listRef}
        keyExtractor={(item) => item.course.id}
        initialNumToRender={initialRowCount}
        windowSize={7}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          <>
            {isLargeText && header}
            {introduction}
          </>
        }
        {...props}
      />
    </>
  );
}

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  fixedHeader: { paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  separator: { height: 10 },
});
