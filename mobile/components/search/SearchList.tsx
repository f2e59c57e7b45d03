import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import type { ResultItem } from '@/lib/results';
import { spacing } from '@/theme/tokens';
import { useHasScrollingHeader } from './useHasScrollingHeader';

export const initialRowCount = 5;

interface SearchListProps extends FlatListProps<ResultItem> {
  /** Fixed above the list where there is room for it. */
  header: ReactElement;
  /** Scrolls with the list, above its first row. */
  introduction?: ReactNode;
}

export function SearchList({ header, introduction, ...props }: SearchListProps): ReactNode {
  const hasScrollingHeader = useHasScrollingHeader();
  const listRef = useRef<FlatList<ResultItem>>(null);
  useScrollToTop(listRef);

  return (
    <>
      {!hasScrollingHeader && <View style={styles.fixedHeader}>{header}</View>}
      <FlatList
        ref={listRef}
        keyExtractor={(item) => item.course.id}
        initialNumToRender={initialRowCount}
        windowSize={5}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          <>
            {hasScrollingHeader && header}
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
