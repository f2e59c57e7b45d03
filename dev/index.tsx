import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createStore } from '@/store/createStore';
import { createPreviewServices } from './preview/createPreviewServices';
import { isDesktopWindow, PhoneFrame } from './preview/PhoneFrame';
import { startTextScaling } from './preview/textScaling';
import './preview/preview.css';

if (isDesktopWindow()) {
  registerRootComponent(PhoneFrame);
} else {
  const { services, phone } = createPreviewServices();
  const store = createStore(services);
  window.phone = phone;
  startTextScaling(phone);
  registerRootComponent(() => <App services={services} store={store} />);
}
