import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { createSimulatedPhone } from './browser/simulatedPhone';
import { Preview } from './panel/Preview';

const parameters = new URLSearchParams(window.location.search);
const apiUrl = parameters.get('api') ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL or the "api" query parameter');

if (parameters.get('panel') === 'off') {
  const phone = createSimulatedPhone(apiUrl);
  window.simulatedPhone = phone;
  registerRootComponent(() => createElement(App, { services: phone.services }));
} else {
  registerRootComponent(() => createElement(Preview, { apiUrl }));
}
