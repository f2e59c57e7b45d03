import { usePathname } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Banner } from '@/components/ui/Banner';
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

  if (!undoAction) return <Banner isFloating icon="information-circle-outline" text={text} />;

  const undoRemoval = (): void => {
    dispatch(undoAction);
    dispatch(noticeDismissed(id));
  };
  return (
    <Banner
      isFloating
      icon="trash-outline"
      text={text}
      action={{ title: t('common.undo'), onPress: undoRemoval }}
    />
  );
}

/** Each notice keeps its own row, so that a quick series of removals can all be undone. */
function NoticeList(): ReactNode {
  const notices = useAppSelector((state) => state.notices);
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);

  function revealLatestUndo(): void {
    if (notices.at(-1)?.undoAction) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={revealLatestUndo}
      style={[styles.list, { maxHeight: height / 2 }]}
      contentContainerStyle={styles.rows}
    >
      {notices.map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
    </ScrollView>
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
    if (!hasNotices) return Toast.hide();
    // On Android the keyboard would cover the toast.
    Keyboard.dismiss();
    Toast.show({ type: 'notices', autoHide: false, swipeable: false });
  }, [hasNotices, pathname]);

  return <Toast config={toastConfig} position="bottom" bottomOffset={bottomOffset} />;
}

const styles = StyleSheet.create({
  list: { width: '100%' },
  rows: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
