import { useRouter } from 'expo-router';

/** Goes back, or to Results when a link opened this screen with nothing beneath it. */
export function useCloseScreen(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
