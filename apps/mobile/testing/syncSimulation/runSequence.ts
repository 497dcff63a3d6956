import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { ApiError } from '@/data/api/ApiError';
import { getRecordId } from '@/data/store/records';
import { MS_PER_MINUTE } from '@/domain/calendar';
import { buildSaveChange } from '@/domain/changes';

import { buildBaby } from '../factories';
import { PASSWORD } from '../fakeApi';
import { USER_ACTIONS } from './actions';
import { DiaryModel } from './DiaryModel';
import { FaultyDevice } from './FaultyDevice';

const CONVERGENCE_MAX_ROUND_COUNT = 8;

/** Resolves to false when an injected fault interrupted `operation`. */
async function tryOperation(device, operation) {
  try {
    await operation();
    return true;
  } catch (error) {
    const isInjected = device.hasCrashed || error instanceof ApiError;
    if (isInjected || device.session.status === 'signedOut') return false;
    throw error;
  }
}

class Simulation {
  model = new DiaryModel();
  email = `${randomUUID()}@example.com`;
  version = 0;

  constructor(network, deviceOptions) {
    this.createDevice = () => new FaultyDevice(network, deviceOptions);
    this.devices = [this.createDevice(), this.createDevice()];
  }

  async setUp() {
    const [firstDevice, secondDevice] = this.devices;
    await firstDevice.start();
    await firstDevice.app.session.signUp({ email: this.email, password: PASSWORD });
    const babies = ['Nora', 'Twin'].map((name, index) =>
      buildBaby({ id: randomUUID(), name, birthDate: `2025-01-0${index + 1}` }),
    );
    await firstDevice.applyChanges(...babies.map((baby) => buildSaveChange('babies', baby)));
    await firstDevice.waitUntilIdle();
    await secondDevice.start();
    await secondDevice.signIn(this.email);
    await this.waitUntilIdle();
  }

  async waitUntilIdle() {
    do await Promise.all(this.devices.map((device) => device.waitUntilIdle()));
    while (this.devices.some((device) => device.activeRequests.size > 0));
  }

  /** Relaunches the app after a crash, and signs in after a 401. */
  async recoverDevice(device) {
    if (device.hasCrashed) await device.restart();
    if (device.session.status !== 'signedOut') return;
    await device.waitUntilIdle();
    await tryOperation(device, () => device.signIn(this.email));
  }

  async runStep(step) {
    const device = this.devices[step.deviceIndex];
    await this.recoverDevice(device);
    if (step.type === 'act') await this.runAction(device, step);
    if (step.type === 'failRequests') device.requestFaults.push(...step.faults);
    if (step.type === 'scheduleCrash') device.writeCountUntilCrash = step.writeCount;
    if (step.type === 'restart') await device.restart();
    if (step.type === 'advanceTime') await device.expireUndo();
    if (step.type === 'toggleConnection') {
      device.isOffline = !device.isOffline;
      void device.app.syncNow();
    }
    if (step.waitsUntilIdle) await this.waitUntilIdle();
  }

  async runAction(device, { action, choice, isUndone, waitsUntilIdle }) {
    if (device.session.status !== 'signedIn') return;
    this.version += 1;
    let changes = [];
    let applied;
    const isApplied = await tryOperation(device, async () => {
      changes = await USER_ACTIONS[action]({ device, choice, version: this.version });
      applied = await device.applyChanges(...changes);
    });
    const canUndo = isApplied && ['deleteEntry', 'deleteTwin', 'mergeTriggers'].includes(action);
    if (!isUndone || !canUndo) return this.model.recordChanges(device, changes, isApplied);

    if (waitsUntilIdle) await this.waitUntilIdle();
    const isReverted = await tryOperation(device, applied.undo);
    // Undo cancels the deletions. The saves may have been sent, and Undo then saves again.
    const sentChanges = changes.filter(({ type }) => !isReverted || type === 'save');
    const merges = changes.filter(({ mergedIntoId }) => mergedIntoId);
    this.model.recordChanges(device, [...sentChanges, ...merges], false);
  }

  /** Ends every fault, and discards the edits that lost to a deletion. */
  async converge() {
    for (const device of this.devices) {
      Object.assign(device, {
        requestFaults: [],
        writeCountUntilCrash: Infinity,
        isOffline: false,
      });
    }
    for (let roundIndex = 0; roundIndex < CONVERGENCE_MAX_ROUND_COUNT; roundIndex += 1) {
      await this.waitUntilIdle();
      const isConverged = this.devices.every(
        (device) =>
          device.session.status === 'signedIn' && !device.hasCrashed && device.queue.size === 0,
      );
      for (const device of this.devices) {
        await this.recoverDevice(device);
        if (!isConverged) await device.advanceTime(MS_PER_MINUTE);
        await device.app.syncNow();
        await this.discardFailures(device);
      }
      if (isConverged) return;
    }
    assert.fail(
      `Queues did not drain: ${JSON.stringify(this.devices.map(({ queue }) => [...queue]))}`,
    );
  }

  async discardFailures(device) {
    for (const item of device.queue.values()) {
      if (!item.failure) continue;
      this.model.assertExpectedFailure(item);
      await device.app.diary.discardFailedChange(getRecordId(item.change));
    }
  }

  async assertConvergence() {
    const newDevice = this.createDevice();
    await newDevice.start();
    await newDevice.signIn(this.email);
    await newDevice.waitUntilIdle();
    this.model.assertDiary(newDevice.diary);
    for (const device of this.devices) {
      assert.deepEqual(device.diary, newDevice.diary);
      device.isOffline = true;
      await device.restart();
      assert.deepEqual(device.diary, newDevice.diary);
    }
  }
}

/**
 * Runs `steps` on two devices of a new account. Rejects unless both end with the diary that a third
 * device restores, and that diary holds exactly what the users saved.
 */
export async function runSequence(steps, network, deviceOptions) {
  const simulation = new Simulation(network, deviceOptions);
  await simulation.setUp();
  for (const step of steps) await simulation.runStep(step);
  await simulation.converge();
  await simulation.assertConvergence();
}
