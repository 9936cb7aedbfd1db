import type { ComponentType } from 'react';

import type { AlertPlayer, Notifier } from './alerts';
import type { LocationService } from './location';
import type { RouteMapProps } from './map';
import type { CameraService, FilePicker, PhotoStorage } from './media';
import type { NetworkMonitor, SocketFactory } from './network';

export type * from './alerts';
export type * from './location';
export type * from './map';
export type * from './media';
export type * from './network';
export type * from './permission';

export type TokenStorage = {
  /** Resolves to null when no token is stored. Rejects when the store is locked. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

/** Shows the platform's picker while it is mounted. */
export type DatePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  /** The IANA zone in which `value` is shown and edited. */
  timezone: string;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
};

/** Everything that the app needs from the phone. An entry point passes it to `<App>`. */
export type DeviceServices = {
  /** The server's address without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  createSocket: SocketFactory;
  network: NetworkMonitor;
  location: LocationService;
  camera: CameraService;
  photoStorage: PhotoStorage;
  filePicker: FilePicker;
  tokenStorage: TokenStorage;
  alertPlayer: AlertPlayer;
  notifier: Notifier;
  MapView: ComponentType<RouteMapProps>;
  DatePicker: ComponentType<DatePickerProps>;
  shareText: (text: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
};
