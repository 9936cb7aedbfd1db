import type { Locator, Page, Route } from '@playwright/test';

import { matchRoute } from '../../__integration__/support/matchRoute';
import type { PhoneState, SimulatedPermissions } from '../../dev/standIns/phoneState';
import { getRoutePosition } from '../../dev/standIns/routePosition';
import type { AlertMessage } from '../../src/services/device';
import { API_URL } from './addresses';
import type { RallyStage } from './rally';
import { captureScreenshot } from './screenshot';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
};

export type ScreenSize = keyof typeof VIEWPORTS;

export const ALL_SIZES = Object.keys(VIEWPORTS) as ScreenSize[];

const DRIVE_SPEED_MPS = 25;

/** One app instance in its own browser context, with the controls of its stand-ins. */
export class Phone {
  constructor(
    readonly page: Page,
    private size: ScreenSize,
    private stage: RallyStage | undefined,
    private distanceM: number,
  ) {}

  setSignal(hasSignal: boolean) {
    return this.setState({ hasSignal });
  }

  setState(changes: Partial<PhoneState>) {
    return this.page.evaluate((value) => window.simulatedPhone!.state.setState(value), changes);
  }

  setPermissions(changes: Partial<SimulatedPermissions>) {
    return this.page.evaluate((value) => window.simulatedPhone!.changePermissions(value), changes);
  }

  setLocked(isLocked: boolean) {
    return this.page.evaluate((value) => window.simulatedPhone!.setLocked(value), isLocked);
  }

  standAt(km: number, { stage, accuracyM }: { stage?: RallyStage; accuracyM?: number } = {}) {
    this.stage = stage ?? this.stage;
    return this.moveTo(km * 1000, { accuracyM });
  }

  /** Emits the fixes of a 1 Hz receiver from the current km to `km`, without the waits. */
  async driveTo(km: number) {
    const endM = km * 1000;
    while (this.distanceM !== endM) {
      const remainingM = endM - this.distanceM;
      const stepM = Math.sign(remainingM) * DRIVE_SPEED_MPS;
      const nextM = Math.abs(remainingM) > DRIVE_SPEED_MPS ? this.distanceM + stepM : endM;
      await this.moveTo(nextM, { speedMps: stepM });
    }
  }

  getPlayedSounds() {
    return this.page.evaluate(() => window.simulatedPhone!.services.alertPlayer.playedSounds);
  }

  getVibrations() {
    return this.page.evaluate(() => window.simulatedPhone!.services.alertPlayer.vibrations);
  }

  /** Returns the sounds, notifications, shared texts and openings of the system settings. */
  getOutputs() {
    return this.page.evaluate(() => window.simulatedPhone!.activity.getState().outputs);
  }

  openNotification(message: AlertMessage) {
    return this.page.evaluate(
      (value) => window.simulatedPhone!.services.notifier.emitMessage(value),
      message,
    );
  }

  /** Presses `button` and answers the file picker that it opens. */
  async pickFile(button: Locator, name: string, content: string | Buffer) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    const buffer = Buffer.from(content);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }

  /** Restarts the app. Its storage and the phone's conditions remain. */
  async restart() {
    await this.page.reload();
  }

  /** Delays matching requests, such as "GET /events/:id/stages", until the result is called. */
  async holdRequests(route: string) {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await this.interceptRequests(route, (request) => released.then(() => request.fallback()));
    return release;
  }

  /** Answers matching requests with an API error until the result is called. */
  async failRequests(route: string, { status = 500, code = 'internal_error' } = {}) {
    let isFailing = true;
    await this.interceptRequests(route, (request) =>
      isFailing ? request.fulfill({ status, json: { code, message: code } }) : request.fallback(),
    );
    return () => void (isFailing = false);
  }

  /** Captures one screenshot per size. A size other than `phone` becomes a suffix of `name`. */
  async capture(name: string, sizes: ScreenSize[] = [this.size]) {
    for (const size of sizes) {
      await this.page.setViewportSize(VIEWPORTS[size]);
      await captureScreenshot(this.page, size === 'phone' ? name : `${name}-${size}`);
    }
    await this.page.setViewportSize(VIEWPORTS[this.size]);
  }

  private moveTo(distanceM: number, motion: Parameters<typeof getRoutePosition>[2]) {
    if (!this.stage) throw new Error('The phone has no stage; pass `stage` to standAt');
    this.distanceM = distanceM;
    return this.setState({ position: getRoutePosition(this.stage.routePoints, distanceM, motion) });
  }

  private interceptRequests(route: string, handler: (request: Route) => Promise<void>) {
    return this.page.route(`${API_URL}/**`, (intercepted, request) => {
      const target = { method: request.method(), path: new URL(request.url()).pathname };
      return matchRoute(route, target) ? handler(intercepted) : intercepted.fallback();
    });
  }
}
