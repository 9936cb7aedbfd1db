import { openTab, pressButton } from './controls';
import { renderApp } from './renderApp';

export async function renderEventSetup(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ role: 'HQ', ...options });
  await openTab('Stages');
  await pressButton(/^Event setup/);
  return app;
}
