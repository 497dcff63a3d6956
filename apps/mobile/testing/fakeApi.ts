import { AxiosError } from 'axios';

import { buildSaveChanges } from '@/data/store/records';
import { MS_PER_DAY } from '@/domain/calendar';
import { EMPTY_DIARY } from '@/domain/diary';
import { TRIAL_LENGTH_DAYS } from '@/domain/plan';

import { buildId, NOW } from './factories';
import { FakeRefusal, FakeServerDiary } from './fakeApiDiary';
import { routeRequest } from './fakeApiRoutes';
import { createFakeSocketClass } from './fakeApiSocket';

export const USER_ID = 'ac000000-0000-4000-9000-000000000000';
export const EMAIL = 'ana@example.com';
export const PASSWORD = 'correct horse';

/** An account on the first day of its trial, with the disclaimer accepted. */
export function buildAccount(overrides = {}) {
  return {
    id: USER_ID,
    email: EMAIL,
    isEmailConfirmed: true,
    hasPassword: true,
    createdAt: NOW,
    trialEndsAt: new Date(Date.parse(NOW) + TRIAL_LENGTH_DAYS * MS_PER_DAY).toISOString(),
    proExpiresAt: null,
    disclaimerAcceptedAt: NOW,
    ...overrides,
  };
}

export function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export function createResponseError(config, status, body) {
  const response = { config, status, headers: {}, data: JSON.stringify(body) };
  return new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

function parseRequest({ method, url, params, data, headers }) {
  return {
    method: method.toUpperCase(),
    path: url,
    params,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: headers.Authorization?.replace('Bearer ', ''),
  };
}

/**
 * The API in memory. It keeps the rules for sessions, references and deletions, and validates no
 * field. A `route` is a prefix of the method and path, such as `POST /meals` or `DELETE`.
 */
class FakeApi {
  isOffline = false;
  now = NOW;
  refusesFutureTimes = false;
  pageSize = 1000;
  users = [];
  usersByToken = new Map();
  /** Every request that arrived, as `{method, path, params, body, token}`. */
  requests = [];
  /** As `{email, code}`. Set `isExpired` on one to expire it. */
  mailedLinks = [];
  supportRequests = [];
  sockets = new Set();
  interceptors = new Set();
  WebSocket = createFakeSocketClass(this);

  /** The first user's records. Its `saveRecord` and `deleteRecord` act as another device. */
  get diary() {
    return this.users[0].diary;
  }

  addUser({ account = {}, diary = {}, password = PASSWORD } = {}) {
    const user = { account: buildAccount(account), password, diary: new FakeServerDiary() };
    for (const { collection, record } of buildSaveChanges({ ...EMPTY_DIARY, ...diary })) {
      for (const photoId of record.photoIds ?? []) user.diary.photoIds.add(photoId);
      user.diary.writeRow({ collection, id: record.id, record });
    }
    this.users.push(user);
    return user;
  }

  createSession(user) {
    const token = `token-${buildId()}`;
    this.usersByToken.set(token, user);
    return { token, account: user.account };
  }

  revokeTokens() {
    this.usersByToken.clear();
  }

  getRequests(route) {
    return this.requests.filter(({ method, path }) => `${method} ${path}`.startsWith(route));
  }

  /** Answers `route` with an error until the returned function is called. */
  failRequests(route, { status = 500, code = 'invalid', ...details } = {}) {
    return this.interceptRequests(route, () => {
      throw new FakeRefusal(status, code, details);
    });
  }

  /** Handles the next request of `route`, and drops its response. */
  loseNextResponse(route) {
    const removeInterceptor = this.interceptRequests(route, (handleRequest, config) => {
      removeInterceptor();
      handleRequest();
      throw createNetworkError(config);
    });
  }

  /** Handles requests of `route`, and delays their responses until the returned function is called. */
  delayResponses(route) {
    let resolveDelay;
    const delay = new Promise((resolve) => (resolveDelay = resolve));
    const removeInterceptor = this.interceptRequests(route, async (handleRequest) => {
      const text = handleRequest();
      await delay;
      return text;
    });
    return () => {
      removeInterceptor();
      resolveDelay();
    };
  }

  /** `intercept` returns the response text. The returned function removes it. */
  interceptRequests(route, intercept) {
    const interceptor = { route, intercept };
    this.interceptors.add(interceptor);
    return () => void this.interceptors.delete(interceptor);
  }

  adapter = async (config) => {
    if (this.isOffline) throw createNetworkError(config);
    const request = parseRequest(config);
    this.requests.push(request);
    const handleRequest = () => JSON.stringify(routeRequest(this, request)) ?? '';
    const interceptor = [...this.interceptors].find(({ route }) =>
      `${request.method} ${request.path}`.startsWith(route),
    );
    try {
      const data = await (interceptor?.intercept(handleRequest, config) ?? handleRequest());
      return { config, status: data ? 200 : 204, headers: {}, data };
    } catch (error) {
      if (!(error instanceof FakeRefusal)) throw error;
      throw createResponseError(config, error.status, error.body);
    }
  };
}

export function createFakeApi() {
  return new FakeApi();
}
