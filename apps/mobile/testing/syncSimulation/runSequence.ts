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
import { FaultyPhone } from './FaultyPhone';

const CONVERGENCE_MAX_ROUND_COUNT = 8;

/** Resolves to false when an injected fault interrupted `operation`. */
async function tryOperation(phone, operation) {
  try {
    await operation();
    return true;
  } catch (error) {
    const isInjected = phone.hasCrashed || error instanceof ApiError;
    if (isInjected || phone.session.status === 'signedOut') return false;
    throw error;
  }
}

class Simulation {
  model = new DiaryModel();
  email = `${randomUUID()}@example.com`;
  version = 0;

  constructor(network, phoneOptions) {
    this.createPhone = () => new FaultyPhone(network, phoneOptions);
    this.phones = [this.createPhone(), this.createPhone()];
  }

  async setUp() {
    const [firstPhone, secondPhone] = this.phones;
    await firstPhone.start();
    await firstPhone.app.session.signUp({ email: this.email, password: PASSWORD });
    const babies = ['Nora', 'Twin'].map((name, index) =>
      buildBaby({ id: randomUUID(), name, birthDate: `2025-01-0${index + 1}` }),
    );
    await firstPhone.applyChanges(...babies.map((baby) => buildSaveChange('babies', baby)));
    await firstPhone.waitUntilIdle();
    await secondPhone.start();
    await secondPhone.signIn(this.email);
    await this.waitUntilIdle();
  }

  async waitUntilIdle() {
    do await Promise.all(this.phones.map((phone) => phone.waitUntilIdle()));
    while (this.phones.some((phone) => phone.activeRequests.size > 0));
  }

  /** Relaunches the app after a crash, and signs in after a 401. */
  async recoverPhone(phone) {
    if (phone.hasCrashed) await phone.restart();
    if (phone.session.status !== 'signedOut') return;
    await phone.waitUntilIdle();
    await tryOperation(phone, () => phone.signIn(this.email));
  }

  async runStep(step) {
    const phone = this.phones[step.phoneIndex];
    await this.recoverPhone(phone);
    if (step.type === 'act') await this.runAction(phone, step);
    if (step.type === 'failRequests') phone.requestFaults.push(...step.faults);
    if (step.type === 'scheduleCrash') phone.writeCountUntilCrash = step.writeCount;
    if (step.type === 'restart') await phone.restart();
    if (step.type === 'advanceTime') await phone.expireUndo();
    if (step.type === 'toggleConnection') {
      phone.isOffline = !phone.isOffline;
      void phone.app.syncNow();
    }
    if (step.waitsUntilIdle) await this.waitUntilIdle();
  }

  async runAction(phone, { action, choice, isUndone, waitsUntilIdle }) {
    if (phone.session.status !== 'signedIn') return;
    this.version += 1;
    let changes = [];
    let applied;
    const isApplied = await tryOperation(phone, async () => {
      changes = await USER_ACTIONS[action]({ phone, choice, version: this.version });
      applied = await phone.applyChanges(...changes);
    });
    const canUndo = isApplied && ['deleteEntry', 'deleteTwin', 'mergeTriggers'].includes(action);
    if (!isUndone || !canUndo) return this.model.recordChanges(phone, changes, isApplied);

    if (waitsUntilIdle) await this.waitUntilIdle();
    const isReverted = await tryOperation(phone, applied.undo);
    // Undo cancels the deletions. The saves may have been sent, and Undo then saves again.
    const sentChanges = changes.filter(({ type }) => !isReverted || type === 'save');
    const merges = changes.filter(({ mergedIntoId }) => mergedIntoId);
    this.model.recordChanges(phone, [...sentChanges, ...merges], false);
  }

  /** Ends every fault, and discards the edits that lost to a deletion. */
  async converge() {
    for (const phone of this.phones) {
      Object.assign(phone, { requestFaults: [], writeCountUntilCrash: Infinity, isOffline: false });
    }
    for (let roundIndex = 0; roundIndex < CONVERGENCE_MAX_ROUND_COUNT; roundIndex += 1) {
      await this.waitUntilIdle();
      const isConverged = this.phones.every(
        (phone) =>
          phone.session.status === 'signedIn' && !phone.hasCrashed && phone.queue.size === 0,
      );
      for (const phone of this.phones) {
        await this.recoverPhone(phone);
        if (!isConverged) await phone.advanceTime(MS_PER_MINUTE);
        await phone.app.syncNow();
        await this.discardFailures(phone);
      }
      if (isConverged) return;
    }
    assert.fail(
      `Queues did not drain: ${JSON.stringify(this.phones.map(({ queue }) => [...queue]))}`,
    );
  }

  async discardFailures(phone) {
    for (const item of phone.queue.values()) {
      if (!item.failure) continue;
      this.model.assertExpectedFailure(item);
      await phone.app.diary.discardFailedChange(getRecordId(item.change));
    }
  }

  async assertConvergence() {
    const newPhone = this.createPhone();
    await newPhone.start();
    await newPhone.signIn(this.email);
    await newPhone.waitUntilIdle();
    this.model.assertDiary(newPhone.diary);
    for (const phone of this.phones) {
      assert.deepEqual(phone.diary, newPhone.diary);
      phone.isOffline = true;
      await phone.restart();
      assert.deepEqual(phone.diary, newPhone.diary);
    }
  }
}

/**
 * Runs `steps` on two phones of a new account. Rejects unless both end with the diary that a third
 * phone restores, and that diary holds exactly what the users saved.
 */
export async function runSequence(steps, network, phoneOptions) {
  const simulation = new Simulation(network, phoneOptions);
  await simulation.setUp();
  for (const step of steps) await simulation.runStep(step);
  await simulation.converge();
  await simulation.assertConvergence();
}
