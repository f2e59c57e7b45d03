import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Stacks';
import { useLayout } from '@/hooks/useLayout';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { noticeDismissed, type Notice } from '@/store/slices/notices';
import { spacing } from '@/theme/tokens';
import { tabBarHeight } from './TabNavigator';

function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const { id, messageKey, values, undoAction } = notice;
  const text = t(messageKey, values);

  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  if (!undoAction) return <Banner icon="information-circle-outline" text={text} />;

  const undo = (): void => {
    dispatch(undoAction);
    dispatch(noticeDismissed(id));
  };
  return (
    <Banner icon="trash-outline" text={text} action={{ title: t('common.undo'), onPress: undo }} />
  );
}

/** Each notice keeps its own row, so that a quick series of removals can all be undone. */
function NoticeList(): ReactNode {
  const notices = useAppSelector((state) => state.notices);
  const maxRowCount = useLayout().isLargeText ? 1 : 4;
  return (
    <Column style={styles.list}>
      {notices.slice(-maxRowCount).map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
    </Column>
  );
}

const toastConfig: ToastConfig = { notices: () => <NoticeList /> };

/** A native sheet covers the root host, so it mounts its own. The last one mounted is used. */
export function NoticeHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const hasNotices = useAppSelector((state) => state.notices.length > 0);
  const bottomOffset = insets.bottom + tabBarHeight + spacing.sm;

  useEffect(() => {
    if (hasNotices) Toast.show({ type: 'notices', autoHide: false, swipeable: false });
    else Toast.hide();
  }, [hasNotices, pathname]);

  return <Toast config={toastConfig} position="bottom" bottomOffset={bottomOffset} />;
}

const styles = StyleSheet.create({ list: { width: '100%', paddingHorizontal: spacing.lg } });
