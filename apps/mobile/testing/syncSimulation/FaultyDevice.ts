import { createNetworkError, createResponseError } from '../fakeApi';
import { flushPromises, TestDevice } from '../testDevice';

class SimulatedCrash extends Error {}

const FAULT_HANDLERS = {
  droppedRequest: (sendRequest, config) => Promise.reject(createNetworkError(config)),
  serverError: (sendRequest, config) => Promise.reject(createResponseError(config, 503, {})),
  async lostResponse(sendRequest, config) {
    await Promise.allSettled([sendRequest(config)]);
    throw createNetworkError(config);
  },
  async serverErrorAfterCommit(sendRequest, config) {
    await Promise.allSettled([sendRequest(config)]);
    throw createResponseError(config, 502, {});
  },
  unauthorized(sendRequest, config) {
    config.headers.Authorization = 'Bearer expired';
    return sendRequest(config);
  },
  none: (sendRequest, config) => sendRequest(config),
};

export const REQUEST_FAULTS = Object.keys(FAULT_HANDLERS);

/** A device whose requests can fail, and whose process can end between any two storage writes. */
export class FaultyDevice extends TestDevice {
  /** The faults of the next requests, in order. */
  requestFaults = [];
  writeCountUntilCrash = Infinity;
  hasCrashed = false;
  activeRequests = new Set();

  /** Runs before each write of one key, so that a batch of writes is not atomic. */
  countWrite() {
    this.writeCountUntilCrash -= 1;
    if (this.writeCountUntilCrash < 0) this.hasCrashed = true;
    if (this.hasCrashed) throw new SimulatedCrash();
  }

  guardWrite(write) {
    return async (...parameters) => {
      this.countWrite();
      await write(...parameters);
    };
  }

  createServices() {
    const services = super.createServices();
    const { tokenStorage, photoFiles } = services;
    return {
      ...services,
      tokenStorage: {
        getToken: tokenStorage.getToken,
        setToken: this.guardWrite(tokenStorage.setToken),
        clearToken: this.guardWrite(tokenStorage.clearToken),
      },
      photoFiles: {
        ...photoFiles,
        savePhoto: this.guardWrite(photoFiles.savePhoto),
        deletePhoto: this.guardWrite(photoFiles.deletePhoto),
      },
    };
  }

  createPlatform() {
    const platform = super.createPlatform();
    const guardBatch = (write) => async (items) => {
      for (const item of items) await this.guardWrite(write)([item]);
    };
    return {
      ...platform,
      storage: {
        ...this.storage,
        multiSet: guardBatch(this.storage.multiSet),
        multiRemove: guardBatch(this.storage.multiRemove),
      },
      httpAdapter: (config) => {
        const request = this.sendRequest(platform.httpAdapter, config).finally(() =>
          this.activeRequests.delete(request),
        );
        this.activeRequests.add(request);
        return request;
      },
    };
  }

  async sendRequest(adapter, config) {
    if (this.hasCrashed) throw createNetworkError(config);
    try {
      // The two delays let the user's next actions run while the request is in flight.
      await flushPromises();
      const handleFault = FAULT_HANDLERS[this.requestFaults.shift() ?? 'none'];
      return await handleFault(adapter, { ...config, signal: undefined });
    } finally {
      await flushPromises();
    }
  }

  async waitUntilIdle() {
    do await Promise.allSettled(this.activeRequests).then(flushPromises);
    while (this.activeRequests.size > 0);
  }

  /** Ends the process at once, and launches the app again. */
  async restart() {
    this.hasCrashed = true;
    await this.app.stop();
    await this.waitUntilIdle();
    this.hasCrashed = false;
    this.writeCountUntilCrash = Infinity;
    await this.start();
  }
}
