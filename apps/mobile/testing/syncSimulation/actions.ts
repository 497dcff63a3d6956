import { randomUUID } from 'node:crypto';

import { buildBabyDeletionChanges } from '@/domain/babyChanges';
import { buildSaveChange } from '@/domain/changes';
import { buildTriggerMergeChanges } from '@/domain/triggerChanges';

import {
  buildBottleFeed,
  buildMeal,
  buildMilkBatch,
  buildSymptom,
  buildTrigger,
} from '../factories';
import { buildDeleteChange } from '../testDevice';
import { VERSION_FIELDS } from './DiaryModel';

const TRIGGER_NAMES = ['Oats', 'Rice', 'Beef'];

/** In the past for a real server, and in three different shards. */
const TIMES = ['2025-03-01T08:00:00.000Z', '2025-03-15T08:00:00.000Z', '2025-04-02T08:00:00.000Z'];

const TIME_FIELDS = {
  meals: 'eatenAt',
  symptoms: 'startedAt',
  milkBatches: 'expressedAt',
  bottleFeeds: 'fedAt',
};

function pickItem(items, choice) {
  return items[choice % items.length];
}

function pickEntry(diary, choice) {
  const entries = Object.keys(VERSION_FIELDS).flatMap((collection) =>
    diary[collection].map((record) => ({ collection, record })),
  );
  return pickItem(entries, choice);
}

function saveVersion(collection, record, version) {
  const field = VERSION_FIELDS[collection];
  return buildSaveChange(collection, {
    ...record,
    [field]: field === 'volumeMl' ? version : `Version ${version}`,
    [TIME_FIELDS[collection]]: pickItem(TIMES, version),
  });
}

/** Each action returns the changes that a user makes on `device`. `choice` selects its subjects. */
export const USER_ACTIONS = {
  addMeal: ({ version }) => [saveVersion('meals', buildMeal({ id: randomUUID() }), version)],

  addTaggedMeal({ device, choice, version }) {
    const name = pickItem(TRIGGER_NAMES, choice);
    const knownTrigger = device.diary.triggers.find((trigger) => trigger.name === name);
    const trigger =
      knownTrigger ?? buildTrigger({ id: randomUUID(), name, createdAt: pickItem(TIMES, version) });
    const meal = buildMeal({ id: randomUUID(), triggerIds: [trigger.id] });
    return [
      ...(knownTrigger ? [] : [buildSaveChange('triggers', trigger)]),
      saveVersion('meals', meal, version),
    ];
  },

  async addSymptom({ device, choice, version }) {
    const photoIds = choice % 3 === 0 ? [await device.app.photos.addPhoto('file:photo.jpg')] : [];
    const babyId = pickItem(device.diary.babies, choice).id;
    return [saveVersion('symptoms', buildSymptom({ id: randomUUID(), babyId, photoIds }), version)];
  },

  addBatchAndBottle({ device, choice, version }) {
    const batch = buildMilkBatch({ id: randomUUID() });
    const babyId = pickItem(device.diary.babies, choice).id;
    const bottle = buildBottleFeed({ id: randomUUID(), babyId, batchId: batch.id });
    return [
      saveVersion('milkBatches', batch, version),
      saveVersion('bottleFeeds', bottle, version),
    ];
  },

  editEntry({ device, choice, version }) {
    const entry = pickEntry(device.diary, choice);
    return entry ? [saveVersion(entry.collection, entry.record, version)] : [];
  },

  deleteEntry({ device, choice }) {
    const entry = pickEntry(device.diary, choice);
    return entry ? [buildDeleteChange(entry.collection, entry.record)] : [];
  },

  mergeTriggers({ device: { diary }, choice }) {
    if (diary.triggers.length < 2) return [];
    const [source, target] = [choice, choice + 1].map((index) => pickItem(diary.triggers, index));
    return buildTriggerMergeChanges(diary, source.id, target.id);
  },

  deleteTwin({ device: { diary } }) {
    const twin = diary.babies.find(({ name }) => name === 'Twin');
    return twin ? buildBabyDeletionChanges(diary, twin.id) : [];
  },
};
