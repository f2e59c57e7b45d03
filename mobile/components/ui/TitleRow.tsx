import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { minTouchSize } from '@/theme/tokens';
import { SplitRow } from './Stacks';
import { Text } from './Text';

export function TitleRow({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <SplitRow style={styles.row}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </SplitRow>
  );
}

const styles = StyleSheet.create({ row: { minHeight: minTouchSize } });
