/**
 * The `onCreated` callbacks of mounted `useTriggerCreation` hooks. Route parameters are strings, so
 * the editor receives a key of this map as its `listenerId` parameter.
 */
export const creationListeners = new Map<string, (triggerId: string) => void>();
