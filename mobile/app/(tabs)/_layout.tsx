import type { ReactNode } from 'react';
import { TabNavigator } from '@/components/shell/TabNavigator';
import { WelcomeScreen } from '@/components/welcome/WelcomeScreen';
import { useAppSelector } from '@/hooks/useStore';

export default function TabsLayout(): ReactNode {
  const hasOrigin = useAppSelector((state) => state.search.origin !== null);
  return hasOrigin ? <TabNavigator /> : <WelcomeScreen />;
}
