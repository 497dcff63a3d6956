import type { Change } from '@/domain/changes';
import { type Diary, EMPTY_DIARY } from '@/domain/diary';

/** Why the server refused a change. `message` is written for the user. */
export interface SyncFailure {
  code: string;
  message: string;
}

/** The latest local change of one record, until the server confirms it. */
export interface QueueItem {
  change: Change;
  failure?: SyncFailure;
}

/** Queue items by record id. */
export type Queue = ReadonlyMap<string, QueueItem>;

/** A record id with its new queue item, or with null to remove it from the queue. */
export type QueueUpdate = readonly [string, QueueItem | null];

export interface PullState {
  cursor: number;
  hasFinishedFirstPull: boolean;
  /** The id of each merged trigger, with the id of the trigger that it was merged into. */
  mergeTargetIds: Record<string, string>;
  /** True from the quarantine of an unreadable value until the user dismisses the notice. */
  hasQuarantinedData: boolean;
}

export const INITIAL_PULL_STATE: PullState = {
  cursor: 0,
  hasFinishedFirstPull: false,
  mergeTargetIds: {},
  hasQuarantinedData: false,
};

export interface DiaryState {
  /** The confirmed records with the queued changes applied. */
  diary: Diary;
  queue: Queue;
  pullState: PullState;
}

export const EMPTY_DIARY_STATE: DiaryState = {
  diary: EMPTY_DIARY,
  queue: new Map(),
  pullState: INITIAL_PULL_STATE,
};
