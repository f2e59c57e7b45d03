import { AppState } from 'react-native';
import type { Services } from '../types';

export const lifecycle: Services['lifecycle'] = {
  subscribeToResume: (listener) => {
    // iOS passes through "inactive" for a permission prompt or Control Center: not a resume.
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') wasInBackground = true;
      if (state !== 'active' || !wasInBackground) return;
      wasInBackground = false;
      listener();
    });
    return () => subscription.remove();
  },
};
