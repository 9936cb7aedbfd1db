// Generated from server/openapi.json by `npm run generate:api`.
export const inputLimits = {
  ClearanceDecision: { note: { maxLength: 280 } },
  ClearanceOverrideCreate: { reason: { maxLength: 280, minLength: 1 } },
  ClearanceRequestCreate: { note: { maxLength: 280 } },
  EventCreate: {
    name: { maxLength: 80, minLength: 1 },
    timezone: { maxLength: 64 },
    alertRadiusM: { maximum: 2000, minimum: 50 },
  },
  EventUpdate: {
    name: { maxLength: 80, minLength: 1 },
    timezone: { maxLength: 64 },
    alertRadiusM: { maximum: 2000, minimum: 50 },
  },
  IncidentCreate: {
    lat: { maximum: 90, minimum: -90 },
    lng: { maximum: 180, minimum: -180 },
    heading: { maximum: 360, minimum: 0 },
    distanceFromStartM: { maximum: 50000000, minimum: 0 },
    note: { maxLength: 280 },
    carNumber: { maxLength: 8 },
  },
  InviteRedemption: { code: { maxLength: 64 } },
  RouteUpload: { routeIndex: { maximum: 200000, minimum: 0 } },
  SignInCodeRequest: { email: { maxLength: 254 } },
  SignInCodeVerification: { email: { maxLength: 254 } },
  StageCopy: { number: { maximum: 999, minimum: 1 }, name: { maxLength: 80, minLength: 1 } },
  StageCreate: {
    routeIndex: { maximum: 200000, minimum: 0 },
    number: { maximum: 999, minimum: 1 },
    name: { maxLength: 80, minLength: 1 },
  },
  StageUpdate: { number: { maximum: 999, minimum: 1 }, name: { maxLength: 80, minLength: 1 } },
  UserUpdate: { displayName: { maxLength: 80, minLength: 1 } },
} as const;
