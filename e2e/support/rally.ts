import { randomUUID } from 'node:crypto';

import { fetchDevLogins } from '../../dev/devApi';
import { getCalendarDate } from '../../src/helpers/dates';
import { locateDistance } from '../../src/helpers/geometry';
import { ROLE_LABELS } from '../../src/helpers/labels';
import { unwrap } from '../../src/services/api/client';
import type {
  IncidentCreate,
  MemberEvent,
  Role,
  RoutePoint,
  Stage,
} from '../../src/services/api/types';
import { type Account, createAccount, signIn } from './accounts';
import { API_URL } from './addresses';
import { buildGpx, buildRoute } from './gpx';

const DAY_MS = 24 * 60 * 60 * 1000;
const TIMEZONE = 'Europe/Brussels';

export type RallyStage = Stage & { routePoints: RoutePoint[] };

type StageOptions = { number?: number; name?: string; status?: 'closed' | 'live'; gpx?: string };

type IncidentOptions = Partial<IncidentCreate> & {
  role?: Role;
  stage?: RallyStage;
  /** With null, the report has no position. */
  km?: number | null;
};

/** An event that a test arranges through the real API. */
export class Rally {
  readonly stages: RallyStage[] = [];
  private readonly members = new Map<Role, Promise<Account>>();

  private constructor(
    readonly event: MemberEvent,
    readonly hq: Account,
    private readonly emails = new Map<Role, string>(),
  ) {
    this.members.set('HQ', Promise.resolve(hq));
  }

  /** Creates an event without stages that starts today. */
  static async create({ hq, ...fields }: Partial<MemberEvent> & { hq?: Account } = {}) {
    const account = hq ?? (await createAccount(ROLE_LABELS.HQ));
    const body = {
      name: 'Rallye des Sources',
      startDate: getCalendarDate(Date.now(), TIMEZONE),
      endDate: getCalendarDate(Date.now() + DAY_MS, TIMEZONE),
      timezone: TIMEZONE,
      ...fields,
    };
    return new Rally(await unwrap(account.api.POST('/events', { body })), account);
  }

  static async loadDemo() {
    const logins = await fetchDevLogins(API_URL);
    const emails = new Map(logins.map(({ role, email }) => [role, email]));
    const hq = await signIn(emails.get('HQ')!);
    const events = await unwrap(hq.api.GET('/events'));
    const [event] = events.sort((first, second) => second.stageCount - first.stageCount);
    const rally = new Rally(event!, hq, emails);
    const stages = await unwrap(hq.api.GET('/events/{eventId}/stages', rally.eventParams));
    for (const stage of stages) await rally.registerStage(stage);
    return rally;
  }

  /** The first stage. */
  get stage() {
    return this.stages[0]!;
  }

  get eventParams() {
    return { params: { path: { eventId: this.event.id } } };
  }

  /** Returns the same member on every call, inviting one first when the role has none. */
  getMember(role: Role) {
    const email = this.emails.get(role);
    const member = this.members.get(role) ?? (email ? signIn(email) : this.addMember(role));
    this.members.set(role, member);
    return member;
  }

  async addMember(role: Role, account?: Account) {
    const member = account ?? (await createAccount(ROLE_LABELS[role]));
    const { code } = await this.createInvite(role);
    await member.api.POST('/invites/redeem', { body: { code } });
    return member;
  }

  createInvite(role: Role, expiresAt = new Date(Date.now() + DAY_MS)) {
    const body = { role, expiresAt: expiresAt.toISOString() };
    return unwrap(this.hq.api.POST('/events/{eventId}/invites', { ...this.eventParams, body }));
  }

  /** Adds a live, 10 km stage with the next number. */
  async addStage(options: StageOptions = {}) {
    const { number = this.stages.length + 1, name = `Forest ${number}`, status = 'live' } = options;
    const gpx = new Blob([options.gpx ?? buildGpx([{ points: buildRoute(number) }])]);
    const body = { eventId: this.event.id, number, name, gpx };
    const { id: stageId } = await unwrap(this.hq.uploadApi.POST('/stages', { body }));
    const request = { params: { path: { stageId } }, body: { status } };
    return this.registerStage(await unwrap(this.hq.api.PATCH('/stages/{stageId}', request)));
  }

  async fileIncident({ role = '00', stage = this.stage, km = 5, ...fields }: IncidentOptions = {}) {
    const { api } = await this.getMember(role);
    const body = {
      clientId: randomUUID(),
      stageId: stage.id,
      createdAt: new Date().toISOString(),
      sentAt: new Date().toISOString(),
      ...(km === null ? {} : getReportPosition(stage, Math.round(km * 1000))),
      ...fields,
    };
    return unwrap(api.POST('/incidents', { body }));
  }

  /** Returns the event and its stages as `member` sees them now. */
  async fetchMemberView({ api }: Account) {
    const events = await unwrap(api.GET('/events'));
    const stages = await unwrap(api.GET('/events/{eventId}/stages', this.eventParams));
    return { event: events.find(({ id }) => id === this.event.id), stages };
  }

  /** Returns the incidents that the server has stored. */
  fetchIncidents() {
    return unwrap(this.hq.api.GET('/events/{eventId}/incidents', this.eventParams));
  }

  assignIncident({ id: incidentId }: { id: string }, role: 'MED' | 'REC') {
    const request = { params: { path: { incidentId } }, body: { role } };
    return unwrap(this.hq.api.POST('/incidents/{incidentId}/assign', request));
  }

  resolveIncident({ id: incidentId }: { id: string }) {
    const request = { params: { path: { incidentId } } };
    return unwrap(this.hq.api.POST('/incidents/{incidentId}/resolve', request));
  }

  private async registerStage(stage: Stage) {
    const request = { params: { path: { stageId: stage.id } } };
    const { routePoints } = await unwrap(this.hq.api.GET('/stages/{stageId}/route', request));
    const rallyStage = { ...stage, routePoints };
    this.stages.push(rallyStage);
    return rallyStage;
  }
}

function getReportPosition(stage: RallyStage, distanceFromStartM: number) {
  const { lat, lng } = locateDistance(stage.routePoints, distanceFromStartM);
  return { lat, lng, distanceFromStartM, accuracyM: 5 };
}
