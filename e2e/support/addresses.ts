import { DEV_PORTS, E2E_PORTS } from '../../dev/scripts/settings';

export const USES_DEV_SERVERS = process.env.E2E_USE_DEV_SERVERS === '1';

export const PORTS = USES_DEV_SERVERS ? DEV_PORTS : E2E_PORTS;
export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const WEB_URL = `http://localhost:${PORTS.web}`;

// The address is a query parameter, so one export and one Metro cache serve any API port.
export const PREVIEW_URL = `${WEB_URL}/?api=${API_URL}`;
export const APP_URL = `${PREVIEW_URL}&panel=off`;
