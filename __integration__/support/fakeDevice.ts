import { createStore } from 'zustand/vanilla';

import { createFakeNotifier, createRecordingAlertPlayer } from '../../dev/standIns/alerts';
import { createSimulatedLocation } from '../../dev/standIns/location';
import { createSimulatedNetwork } from '../../dev/standIns/network';
import { createPermissionService, setPermissions } from '../../dev/standIns/permissions';
import {
  DEFAULT_PHONE_STATE,
  type PhoneState,
  type SimulatedPermissions,
} from '../../dev/standIns/phoneState';
import type { PickedFile } from '../../src/services/device';
import { createFakeServer } from './fakeServer';
import { createFakeSockets, type FakeSocket } from './fakeSockets';
import { FakeCameraView, FakeDatePicker, FakeMapView } from './fakeViews';

export type FakeDeviceOptions = Partial<Omit<PhoneState, 'permissions'>> & {
  permissions?: Partial<SimulatedPermissions>;
  /** The session token that is already stored. */
  token?: string | null;
  onSocketCreate?: (socket: FakeSocket) => void;
};

function createMemoryTokenStorage(token: string | null) {
  return {
    readToken: jest.fn(async () => token),
    writeToken: jest.fn(async (newToken: string) => void (token = newToken)),
    deleteToken: jest.fn(async () => void (token = null)),
  };
}

function createMemoryPhotoStorage() {
  const fileNames = new Set<string>();
  let savedCount = 0;
  return {
    fileNames,
    savePhoto: jest.fn(async (_temporaryUri: string) => {
      savedCount += 1;
      const fileName = `photo-${savedCount}.jpg`;
      fileNames.add(fileName);
      return fileName;
    }),
    getPhotoUri: (fileName: string) => `file:///photos/${fileName}`,
    openPhoto: jest.fn(async (fileName: string) =>
      fileNames.has(fileName) ? new Blob([fileName], { type: 'image/jpeg' }) : null,
    ),
    deletePhoto: jest.fn(async (fileName: string) => void fileNames.delete(fileName)),
  };
}

/** Returns `DeviceServices` together with the controls and records of each fake. */
export function createFakeDevice(options: FakeDeviceOptions = {}) {
  const { token = null, permissions = {}, onSocketCreate, ...initialState } = options;
  const store = createStore<PhoneState>(() => ({ ...DEFAULT_PHONE_STATE, ...initialState }));
  setPermissions(store, permissions);
  const server = createFakeServer();
  const { sockets, createSocket, getOpenSocket } = createFakeSockets(onSocketCreate);

  return {
    apiUrl: 'https://api.test',
    ...createSimulatedNetwork(store, { fetch: server.fetch, createSocket }),
    location: createSimulatedLocation(store),
    camera: { ...createPermissionService(store, 'camera'), View: FakeCameraView },
    photoStorage: createMemoryPhotoStorage(),
    filePicker: { pickFile: jest.fn(async (): Promise<PickedFile | null> => null) },
    tokenStorage: createMemoryTokenStorage(token),
    alertPlayer: createRecordingAlertPlayer(),
    notifier: createFakeNotifier(store),
    MapView: FakeMapView,
    DatePicker: FakeDatePicker,
    shareText: jest.fn(async (_text: string) => undefined),
    openSystemSettings: jest.fn(async () => undefined),

    server,
    sockets,
    getOpenSocket,
    setSignal: (hasSignal: boolean) => store.setState({ hasSignal }),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
