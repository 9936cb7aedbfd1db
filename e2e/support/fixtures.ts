import { type Browser, type BrowserContext, test as base, expect } from '@playwright/test';

import {
  DEFAULT_PHONE_STATE,
  type PhoneState,
  type SimulatedPermissions,
} from '../../dev/standIns/phoneState';
import { getRoutePosition } from '../../dev/standIns/routePosition';
import type { Role } from '../../src/services/api/types';
import type { PreferenceValues } from '../../src/services/preferences';
import type { Account } from './accounts';
import { APP_URL } from './addresses';
import { Phone, type ScreenSize, VIEWPORTS } from './phone';
import { Rally, type RallyStage } from './rally';
import { buildStorageState } from './storageState';

/** Chromium logs these for every failed request, and tests fail requests on purpose. */
const EXPECTED_CONSOLE_ERROR = /^(Failed to load resource|WebSocket connection to .* failed)/;

type PhoneOptions = Partial<Omit<PhoneState, 'permissions'>> & {
  /** Opens this rally's event. Without it, the app starts on Events. */
  rally?: Rally;
  /** Signs in as the rally's member with this role. */
  role?: Role;
  /** Signs in as this account. Without `role` and `account`, the app starts on Sign-in. */
  account?: Account;
  /** Opens this stage's map. */
  stage?: RallyStage;
  /** Stands at this km of `stage`, or of the rally's first stage. Without it there is no fix. */
  km?: number;
  permissions?: Partial<SimulatedPermissions>;
  preferences?: Partial<PreferenceValues>;
  size?: ScreenSize;
  /** Runs before the app loads, for example to hold or fail its first requests. */
  beforeLaunch?: (phone: Phone) => Promise<unknown>;
};

async function createPhone(browser: Browser, options: PhoneOptions) {
  const { rally, role, account, stage, km, permissions, preferences, ...remaining } = options;
  const { size = 'phone', beforeLaunch, ...conditions } = remaining;
  const routeStage = stage ?? rally?.stage;
  const distanceM = (km ?? 0) * 1000;
  const session = account ?? (role && (await rally!.getMember(role)));
  const launchState = {
    session,
    ...(rally && session && (await rally.fetchMemberView(session))),
    stageId: stage?.id,
    preferences: { hasSeenHints: true, ...preferences },
  };
  const phoneState = {
    ...DEFAULT_PHONE_STATE,
    permissions: { ...DEFAULT_PHONE_STATE.permissions, ...permissions },
    position: km === undefined ? null : getRoutePosition(routeStage!.routePoints, distanceM),
    ...conditions,
  };
  const context = await browser.newContext({
    viewport: VIEWPORTS[size],
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: await buildStorageState(launchState, phoneState),
  });
  return new Phone(await context.newPage(), size, routeStage, distanceM);
}

type Fixtures = {
  /** A new event with one live 10 km stage, "SS1 Forest 1". */
  rally: Rally;
  /** The seeded rally, which only screenshots have. Tests share it and must not change it. */
  demoRally: Rally;
  /** Fails the test at its end if a page of the context logged or threw an error. */
  watchErrors: (context: BrowserContext) => void;
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
};

/* eslint no-empty-pattern: ['warn', { allowObjectPatternsAsParameters: true }] -- Playwright requires the pattern. */
export const test = base.extend<Fixtures>({
  rally: async ({}, provide) => {
    const rally = await Rally.create();
    await rally.addStage();
    await provide(rally);
  },

  demoRally: async ({}, provide) => provide(await Rally.loadDemo()),

  watchErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide((context) => {
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        const isExpected =
          message.type() !== 'error' || EXPECTED_CONSOLE_ERROR.test(message.text());
        if (!isExpected) errors.push(message.text());
      });
    });
    expect(errors, 'browser errors').toEqual([]);
  },

  openPhone: async ({ browser, watchErrors }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options = {}) => {
      const phone = await createPhone(browser, options);
      phones.push(phone);
      watchErrors(phone.page.context());
      await options.beforeLaunch?.(phone);
      await phone.page.goto(APP_URL);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
  },
});

export { expect };
