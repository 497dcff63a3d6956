import { EMPTY_DIARY, getSortKey } from '@/domain/diary';

let idCount = 0;

export function buildId() {
  idCount += 1;
  const idPrefix = (idCount % 256).toString(16).padStart(2, '0');
  return `${idPrefix}000000-0000-4000-9000-${idCount.toString().padStart(12, '0')}`;
}

export const BABY_ID = 'ba000000-0000-4000-9000-000000000000';

/** The default time of every record, and of the clock in screen tests. */
export const NOW = '2027-01-12T15:00:00.000Z';

export function buildBaby(overrides = {}) {
  const { birthDate = '2026-10-01', mode = 'nursing', ...fields } = overrides;
  const feedingModePeriods = [{ startDate: birthDate, mode }];
  return { id: BABY_ID, name: 'Nora', birthDate, feedingModePeriods, ...fields };
}

export function buildTrigger(overrides = {}) {
  return {
    id: buildId(),
    name: 'Oats',
    keywords: [],
    icon: 'sprout',
    tone: 'teal',
    createdAt: NOW,
    isArchived: false,
    isPinned: false,
    ...overrides,
  };
}

export function buildFood(overrides = {}) {
  return { name: 'Pasta', brand: '', triggerIds: [], ...overrides };
}

/** `triggerIds` is shorthand for one food that has the meal's name and those tags. */
export function buildMeal(overrides = {}) {
  const { name = 'Pasta', triggerIds = [], ...fields } = overrides;
  const foods = [buildFood({ name, triggerIds })];
  return { id: buildId(), name, eatenAt: NOW, favoriteId: null, foods, ...fields };
}

export function buildFavorite(overrides = {}) {
  return { id: buildId(), name: 'Pasta', foods: [buildFood()], ...overrides };
}

export function buildNursingFeed(overrides = {}) {
  return {
    id: buildId(),
    babyId: BABY_ID,
    startedAt: NOW,
    side: 'left',
    minutes: 15,
    ...overrides,
  };
}

export function buildMilkBatch(overrides = {}) {
  return {
    id: buildId(),
    expressedAt: NOW,
    volumeMl: 100,
    discardedAt: null,
    deletedBabiesVolumeMl: 0,
    ...overrides,
  };
}

export function buildBottleFeed(overrides = {}) {
  return { id: buildId(), babyId: BABY_ID, batchId: null, fedAt: NOW, volumeMl: 60, ...overrides };
}

/** `triggerIds` is shorthand for one food that has those tags. */
export function buildSolidFeed(overrides = {}) {
  const { triggerIds = [], ...fields } = overrides;
  const foods = [buildFood({ name: 'Puree', triggerIds })];
  return { id: buildId(), babyId: BABY_ID, fedAt: NOW, amount: '', foods, ...fields };
}

export function buildSymptom(overrides = {}) {
  return {
    id: buildId(),
    babyId: BABY_ID,
    type: 'fussiness',
    severity: 3,
    startedAt: NOW,
    durationMin: null,
    note: '',
    photoIds: [],
    ...overrides,
  };
}

export function buildOtherFactor(overrides = {}) {
  return {
    id: buildId(),
    babyId: BABY_ID,
    type: 'teething',
    startDate: '2027-01-12',
    endDate: '2027-01-12',
    note: '',
    ...overrides,
  };
}

/** A diary with one baby, and the given lists sorted as the store sorts them. */
export function buildDiary(recordsByCollection = {}) {
  const diary = { ...EMPTY_DIARY, babies: [buildBaby()], ...recordsByCollection };
  for (const [collection, records] of Object.entries(diary)) {
    const getKey = (record) => `${getSortKey(collection, record)} ${record.id}`;
    diary[collection] = [...records].sort((left, right) => (getKey(left) < getKey(right) ? -1 : 1));
  }
  return diary;
}
