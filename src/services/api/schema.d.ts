// Generated from server/openapi.json by `npm run generate:api`.
export interface paths {
  '/auth/request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['requestSignInCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['verifySignInCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['signOut'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getCurrentUser'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch: operations['updateCurrentUser'];
    trace?: never;
  };
  '/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listEvents'];
    put?: never;
    post: operations['createEvent'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{eventId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch: operations['updateEvent'];
    trace?: never;
  };
  '/timezones': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listTimezones'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{eventId}/members': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listMembers'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{eventId}/members/{userId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch: operations['updateMember'];
    trace?: never;
  };
  '/events/{eventId}/invites': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listInvites'];
    put?: never;
    post: operations['createInvite'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invites/{code}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete: operations['revokeInvite'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invites/redeem': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['redeemInvite'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{eventId}/stages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listStages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stages/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Read the routes of a GPX file without storing anything. */
    post: operations['previewRoutes'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['createStage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stages/{stageId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete: operations['deleteStage'];
    options?: never;
    head?: never;
    /** @description Setting the status to closed also rejects the stage's active clearance request. */
    patch: operations['updateStage'];
    trace?: never;
  };
  '/stages/{stageId}/route': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Supports If-None-Match. The ETag changes with routeVersion. */
    get: operations['getStageRoute'];
    put: operations['replaceStageRoute'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stages/{stageId}/copy': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Add another run: a new, closed stage with the same route. */
    post: operations['copyStage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{eventId}/incidents': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description The incidents that the caller's role sees without opening a stage. */
    get: operations['listEventIncidents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stages/{stageId}/incidents': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listStageIncidents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/incidents': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description A repeated `clientId` returns 200 and the stored incident. */
    post: operations['createIncident'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/incidents/{incidentId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getIncident'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/incidents/{incidentId}/mark-seen': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['markIncidentSeen'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/incidents/{incidentId}/ack': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['acknowledgeIncident'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/incidents/{incidentId}/assign': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['assignIncident'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/incidents/{incidentId}/resolve': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['resolveIncident'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/incidents/{incidentId}/reopen': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['reopenIncident'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/incidents/{incidentId}/photo': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getIncidentPhoto'];
    put: operations['uploadIncidentPhoto'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{eventId}/clearance': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getClearance'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clearance': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Returns 200 and the stage's active request if it already has one. */
    post: operations['requestClearance'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clearance/{requestId}/decide': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Rejecting an approved request withdraws the approval. */
    post: operations['decideClearance'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clearance/{requestId}/ack': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description The only operation that sets a stage's status to cleared. */
    post: operations['acknowledgeRelease'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stages/{stageId}/clearance-override': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Covers the incidents that block the stage now, not one filed or reopened later. */
    post: operations['overrideClearanceBlock'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{eventId}/snapshot': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Everything that a /live socket with the same `eventId` and `stageId` reports on. */
    get: operations['getSnapshot'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Succeeds when the database answers and this process receives its notifications. */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** Clearance */
    Clearance: {
      requests: components['schemas']['ClearanceRequest'][];
      overrides: components['schemas']['ClearanceOverride'][];
    };
    /** ClearanceDecision */
    ClearanceDecision: {
      approved: boolean;
      note?: string | null;
    };
    /** ClearanceOverride */
    ClearanceOverride: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      eventId: string;
      /** Format: uuid */
      stageId: string;
      reason: string;
      incidentIds: string[];
      /** Format: date-time */
      createdAt: string;
    };
    /** ClearanceOverrideCreate */
    ClearanceOverrideCreate: {
      reason: string;
      /** @description The blocking incidents that HQ was shown. If another one blocks the stage, the override is refused with clearance_blocked. */
      incidentIds?: string[] | null;
    };
    /** ClearanceOverrideMessage */
    ClearanceOverrideMessage: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'clearance.overridden';
      data: components['schemas']['ClearanceOverride'];
    };
    /** ClearanceRequest */
    ClearanceRequest: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      eventId: string;
      /** Format: uuid */
      stageId: string;
      state: components['schemas']['ClearanceState'];
      /** Format: uuid */
      requestedBy: string;
      note: string | null;
      decisionNote: string | null;
      /** Format: date-time */
      requestedAt: string;
      approvedAt: string | null;
      rejectedAt: string | null;
      releasedAt: string | null;
      rejectionReason: components['schemas']['RejectionReason'] | null;
      version: number;
    };
    /** ClearanceRequestCreate */
    ClearanceRequestCreate: {
      /** Format: uuid */
      stageId: string;
      note?: string | null;
    };
    /** ClearanceRequestMessage */
    ClearanceRequestMessage: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'clearance.updated';
      data: components['schemas']['ClearanceRequest'];
    };
    /**
     * ClearanceState
     * @enum {string}
     */
    ClearanceState: 'requested' | 'approved' | 'rejected' | 'released';
    /** ClockMessage */
    ClockMessage: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'ready' | 'heartbeat';
      data: components['schemas']['ServerClock'];
    };
    /** ErrorBody */
    ErrorBody: {
      code: components['schemas']['ErrorCode'];
      message: string;
      fields?: {
        [key: string]: string;
      };
    };
    /**
     * ErrorCode
     * @enum {string}
     */
    ErrorCode:
      | 'malformed_request'
      | 'unauthenticated'
      | 'invalid_code'
      | 'not_member'
      | 'forbidden'
      | 'not_found'
      | 'method_not_allowed'
      | 'already_member'
      | 'last_hq'
      | 'stage_number_taken'
      | 'stage_in_use'
      | 'clearance_blocked'
      | 'invalid_state'
      | 'payload_too_large'
      | 'invalid_input'
      | 'invite_invalid'
      | 'no_track_points'
      | 'invalid_photo'
      | 'sign_in_locked'
      | 'rate_limited'
      | 'internal_error'
      | 'mail_unavailable'
      | 'service_unavailable';
    /** Event */
    Event: {
      /** Format: uuid */
      id: string;
      name: string;
      /** Format: date */
      startDate: string;
      /** Format: date */
      endDate: string;
      timezone: string;
      alertRadiusM: number;
      version: number;
    };
    /** EventCreate */
    EventCreate: {
      name: string;
      /** Format: date */
      startDate: string;
      /** Format: date */
      endDate: string;
      timezone: string;
      alertRadiusM?: number;
    };
    /** EventMessage */
    EventMessage: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'event.updated';
      data: components['schemas']['Event'];
    };
    /**
     * EventUpdate
     * @description An omitted or null field is unchanged.
     */
    EventUpdate: {
      name?: string | null;
      startDate?: string | null;
      endDate?: string | null;
      timezone?: string | null;
      alertRadiusM?: number | null;
    };
    /** Health */
    Health: {
      /** @constant */
      status: 'ok';
    };
    /** Incident */
    Incident: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      eventId: string;
      /** Format: uuid */
      stageId: string;
      /** Format: uuid */
      clientId: string;
      lat: number | null;
      lng: number | null;
      accuracyM: number | null;
      heading: number | null;
      distanceFromStartM: number | null;
      isDistanceTyped: boolean;
      isLowAccuracy: boolean;
      isOffRoute: boolean;
      /** @enum {integer} */
      severity: 1 | 2 | 3;
      type: components['schemas']['IncidentType'];
      note: string | null;
      carNumber: string | null;
      isHazard: boolean;
      photoKey: string | null;
      /** Format: uuid */
      reporterId: string;
      reporterRole: components['schemas']['Role'];
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      receivedAt: string;
      /** Format: date-time */
      occurredAt: string;
      status: components['schemas']['IncidentStatus'];
      assignedRole: components['schemas']['Role'] | null;
      seenAt: string | null;
      resolvedBy: string | null;
      resolvedAt: string | null;
      isClearanceBlocking: boolean;
      version: number;
    };
    /**
     * IncidentAction
     * @enum {string}
     */
    IncidentAction:
      'reported' | 'seen' | 'assigned' | 'acknowledged' | 'resolved' | 'reopened' | 'photo_added';
    /** IncidentAssignment */
    IncidentAssignment: {
      /** @enum {string} */
      role: 'MED' | 'REC';
    };
    /** IncidentCreate */
    IncidentCreate: {
      /** Format: uuid */
      clientId: string;
      /** Format: uuid */
      stageId: string;
      /**
       * Format: date-time
       * @description Device time of the Report tap.
       */
      createdAt: string;
      /** @description Device time of this upload attempt. */
      sentAt?: string | null;
      lat?: number | null;
      lng?: number | null;
      accuracyM?: number | null;
      heading?: number | null;
      distanceFromStartM?: number | null;
      /** @description The stage's `routeVersion` when the distance was measured. */
      routeVersion?: number | null;
      isDistanceTyped?: boolean;
      isLowAccuracy?: boolean;
      isOffRoute?: boolean;
      /** @enum {integer} */
      severity?: 1 | 2 | 3;
      type?: components['schemas']['IncidentType'];
      note?: string | null;
      carNumber?: string | null;
      /** @description Defaults to true for severity 3, blockage and debris. */
      isHazard?: boolean | null;
    };
    /** IncidentDetail */
    IncidentDetail: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      eventId: string;
      /** Format: uuid */
      stageId: string;
      /** Format: uuid */
      clientId: string;
      lat: number | null;
      lng: number | null;
      accuracyM: number | null;
      heading: number | null;
      distanceFromStartM: number | null;
      isDistanceTyped: boolean;
      isLowAccuracy: boolean;
      isOffRoute: boolean;
      /** @enum {integer} */
      severity: 1 | 2 | 3;
      type: components['schemas']['IncidentType'];
      note: string | null;
      carNumber: string | null;
      isHazard: boolean;
      photoKey: string | null;
      /** Format: uuid */
      reporterId: string;
      reporterRole: components['schemas']['Role'];
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      receivedAt: string;
      /** Format: date-time */
      occurredAt: string;
      status: components['schemas']['IncidentStatus'];
      assignedRole: components['schemas']['Role'] | null;
      seenAt: string | null;
      resolvedBy: string | null;
      resolvedAt: string | null;
      isClearanceBlocking: boolean;
      version: number;
      history: components['schemas']['IncidentHistoryEntry'][];
    };
    /** IncidentHistoryEntry */
    IncidentHistoryEntry: {
      /** Format: uuid */
      id: string;
      action: components['schemas']['IncidentAction'];
      actorRole: components['schemas']['Role'];
      assignedRole: components['schemas']['Role'] | null;
      /** Format: date-time */
      occurredAt: string;
    };
    /** IncidentMessage */
    IncidentMessage: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'incident.created' | 'incident.updated';
      data: components['schemas']['Incident'];
    };
    /**
     * IncidentStatus
     * @enum {string}
     */
    IncidentStatus: 'open' | 'acknowledged' | 'resolved';
    /**
     * IncidentType
     * @enum {string}
     */
    IncidentType: 'crash' | 'medical' | 'blockage' | 'debris' | 'spectator' | 'other';
    /** Invite */
    Invite: {
      code: string;
      /** Format: uuid */
      eventId: string;
      role: components['schemas']['Role'];
      /** Format: date-time */
      expiresAt: string;
      usedBy: string | null;
      revoked: boolean;
    };
    /** InviteCreate */
    InviteCreate: {
      role: components['schemas']['Role'];
      /**
       * Format: date-time
       * @description In the future, and at most 366 days ahead.
       */
      expiresAt: string;
    };
    /** InviteRedemption */
    InviteRedemption: {
      /** @description Case, spaces and dashes are ignored. */
      code: string;
    };
    /** Member */
    Member: {
      /** Format: uuid */
      userId: string;
      displayName: string | null;
      email: string;
      role: components['schemas']['Role'];
      active: boolean;
    };
    /** MemberEvent */
    MemberEvent: {
      /** Format: uuid */
      id: string;
      name: string;
      /** Format: date */
      startDate: string;
      /** Format: date */
      endDate: string;
      timezone: string;
      alertRadiusM: number;
      version: number;
      role: components['schemas']['Role'];
      stageCount: number;
    };
    /**
     * MemberUpdate
     * @description An omitted or null field is unchanged.
     */
    MemberUpdate: {
      role?: components['schemas']['Role'] | null;
      active?: boolean | null;
    };
    /** PhotoUpload */
    PhotoUpload: {
      /** Format: binary */
      photo: Blob;
    };
    /**
     * RejectionReason
     * @enum {string}
     */
    RejectionReason: 'rejected' | 'withdrawn' | 'stage_closed';
    /** RemovalMessage */
    RemovalMessage: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'incident.removed' | 'stage.removed';
      data: components['schemas']['RemovedRecord'];
    };
    /** RemovedRecord */
    RemovedRecord: {
      /** Format: uuid */
      id: string;
      version: number;
    };
    /**
     * Role
     * @enum {string}
     */
    Role: '000' | '00' | '0' | 'RACB' | 'SC' | 'CC' | 'TC' | 'MED' | 'REC' | 'HQ';
    /** RouteOption */
    RouteOption: {
      name: string | null;
      lengthM: number;
      maxGapM: number;
      routePoints: components['schemas']['RoutePoint'][];
    };
    /** RoutePoint */
    RoutePoint: {
      lat: number;
      lng: number;
      distanceM: number;
    };
    /** RoutePreview */
    RoutePreview: {
      routes: components['schemas']['RouteOption'][];
    };
    /** RoutePreviewUpload */
    RoutePreviewUpload: {
      /** Format: uuid */
      eventId: string;
      /** Format: binary */
      gpx: Blob;
    };
    /** RouteUpload */
    RouteUpload: {
      /** Format: binary */
      gpx: Blob;
      routeIndex?: number | null;
      reverse?: boolean;
    };
    /** ServerClock */
    ServerClock: {
      /** Format: date-time */
      serverTime: string;
    };
    /** Session */
    Session: {
      token: string;
      user: components['schemas']['User'];
    };
    /** SignInCodeRequest */
    SignInCodeRequest: {
      /** Format: email */
      email: string;
    };
    /** SignInCodeVerification */
    SignInCodeVerification: {
      /** Format: email */
      email: string;
      code: string;
    };
    /** Snapshot */
    Snapshot: {
      events: components['schemas']['MemberEvent'][];
      stages: components['schemas']['Stage'][];
      incidents: components['schemas']['Incident'][];
      clearance: components['schemas']['Clearance'];
    };
    /** Stage */
    Stage: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      eventId: string;
      number: number;
      name: string;
      lengthM: number;
      status: components['schemas']['StageStatus'];
      blockingIncidentCount: number;
      hasHistory: boolean;
      routeVersion: number;
      version: number;
    };
    /** StageCopy */
    StageCopy: {
      number: number;
      name: string;
    };
    /** StageCreate */
    StageCreate: {
      /** Format: binary */
      gpx: Blob;
      routeIndex?: number | null;
      reverse?: boolean;
      /** Format: uuid */
      eventId: string;
      number: number;
      name: string;
    };
    /** StageMessage */
    StageMessage: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'stage.updated';
      data: components['schemas']['Stage'];
    };
    /** StageRoute */
    StageRoute: {
      /** Format: uuid */
      stageId: string;
      routeVersion: number;
      routePoints: components['schemas']['RoutePoint'][];
    };
    /**
     * StageStatus
     * @enum {string}
     */
    StageStatus: 'closed' | 'live' | 'cleared';
    /**
     * StageUpdate
     * @description An omitted or null field is unchanged.
     */
    StageUpdate: {
      number?: number | null;
      name?: string | null;
      status?: ('closed' | 'live') | null;
    };
    /** User */
    User: {
      /** Format: uuid */
      id: string;
      email: string;
      displayName: string | null;
    };
    /** UserUpdate */
    UserUpdate: {
      displayName: string;
    };
    LiveMessage:
      | components['schemas']['IncidentMessage']
      | components['schemas']['RemovalMessage']
      | components['schemas']['StageMessage']
      | components['schemas']['ClearanceRequestMessage']
      | components['schemas']['ClearanceOverrideMessage']
      | components['schemas']['EventMessage']
      | components['schemas']['ClockMessage'];
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  requestSignInCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInCodeRequest'];
      };
    };
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  verifySignInCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInCodeVerification'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  signOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getCurrentUser: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  updateCurrentUser: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UserUpdate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listEvents: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberEvent'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  createEvent: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EventCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberEvent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  updateEvent: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        eventId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EventUpdate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberEvent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listTimezones: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': string[];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listMembers: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        eventId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Member'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  updateMember: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        eventId: string;
        userId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MemberUpdate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Member'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listInvites: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        eventId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Invite'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  createInvite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        eventId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InviteCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Invite'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  revokeInvite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        code: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  redeemInvite: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InviteRedemption'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberEvent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listStages: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        eventId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Stage'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  previewRoutes: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['RoutePreviewUpload'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RoutePreview'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  createStage: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['StageCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Stage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteStage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        stageId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  updateStage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        stageId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['StageUpdate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Stage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getStageRoute: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        stageId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StageRoute'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  replaceStageRoute: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        stageId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['RouteUpload'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Stage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  copyStage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        stageId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['StageCopy'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Stage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listEventIncidents: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        eventId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Incident'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listStageIncidents: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        stageId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Incident'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  createIncident: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['IncidentCreate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Incident'];
        };
      };
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Incident'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getIncident: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        incidentId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['IncidentDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  markIncidentSeen: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        incidentId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Incident'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  acknowledgeIncident: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        incidentId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Incident'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  assignIncident: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        incidentId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['IncidentAssignment'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Incident'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  resolveIncident: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        incidentId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Incident'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  reopenIncident: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        incidentId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Incident'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getIncidentPhoto: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        incidentId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': Blob;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  uploadIncidentPhoto: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        incidentId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['PhotoUpload'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Incident'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getClearance: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        eventId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Clearance'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  requestClearance: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ClearanceRequestCreate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClearanceRequest'];
        };
      };
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClearanceRequest'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  decideClearance: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        requestId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ClearanceDecision'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClearanceRequest'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  acknowledgeRelease: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        requestId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClearanceRequest'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  overrideClearanceBlock: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        stageId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ClearanceOverrideCreate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClearanceOverride'];
        };
      };
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClearanceOverride'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getSnapshot: {
    parameters: {
      query?: {
        stageId?: string | null;
      };
      header?: never;
      path: {
        eventId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Snapshot'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
}
