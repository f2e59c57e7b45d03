import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from './App';
import { defineBackgroundCheck } from './services/device/backgroundChecks';
import { createDeviceServices } from './services/device/createDeviceServices';
import { showForegroundNotifications } from './services/device/notifications';
import { checkAlerts } from './store/alertChecks';
import { createStore } from './store/createStore';

const services = createDeviceServices();
// The screens and the background task share one store, so neither overwrites the other's alerts.
const store = createStore(services);

showForegroundNotifications();
defineBackgroundCheck(() => store.dispatch(checkAlerts()));

function Root(): ReactElement {
  return <App services={services} store={store} />;
}

registerRootComponent(Root);
