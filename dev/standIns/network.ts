import type { Unsubscribe } from '../../src/lib/listeners';
import type { DeviceServices } from '../../src/services/device';
import type { PhoneStateStore } from './phoneState';

type Transport = Pick<DeviceServices, 'fetch' | 'createSocket'>;

const ABNORMAL_CLOSURE_CODE = 1006;

/** Wraps `transport` so that `hasSignal` cuts requests, sockets and the monitor together. */
export function createSimulatedNetwork(
  store: PhoneStateStore,
  transport: Transport,
): Transport & Pick<DeviceServices, 'network'> {
  function subscribe(listener: (hasSignal: boolean) => void): Unsubscribe {
    listener(store.getState().hasSignal);
    return store.subscribe((state, previousState) => {
      if (state.hasSignal !== previousState.hasSignal) listener(state.hasSignal);
    });
  }

  function requireSignal(): void {
    if (!store.getState().hasSignal) throw new TypeError('Network request failed: no signal');
  }

  return {
    network: { subscribe },

    async fetch(request, init) {
      requireSignal();
      const response = await transport.fetch(request, init);
      // A request that reached the server still loses its response when the signal drops.
      requireSignal();
      return response;
    },

    createSocket(url, token, handlers) {
      let isClosed = false;
      const socket = store.getState().hasSignal
        ? transport.createSocket(url, token, { ...handlers, onClose: closeWithCode })
        : null;
      // A real socket never calls a handler before its constructor returns.
      const unsubscribe = subscribe((hasSignal) => {
        if (!hasSignal) void Promise.resolve(ABNORMAL_CLOSURE_CODE).then(closeWithCode);
      });

      function close(): void {
        isClosed = true;
        unsubscribe();
        socket?.close();
      }

      function closeWithCode(code: number): void {
        if (isClosed) return;
        close();
        handlers.onClose(code);
      }

      return { close };
    },
  };
}
