export { CrashScreen as ErrorBoundary } from '@/components/shell/FailureScreens';
export { RootNavigator as default } from '@/components/shell/RootNavigator';

/** A link opens its screen above the tabs, so that Back leads to Results. */
export const unstable_settings = { anchor: '(tabs)' };
