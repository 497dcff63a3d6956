import { RESOURCE_PATHS } from '@/data/api/DiaryApi';
import { addMs, MS_PER_DAY, MS_PER_MINUTE } from '@/domain/calendar';
import { FUTURE_TOLERANCE_MINUTES } from '@/domain/limits';
import { getPlan } from '@/domain/plan';

import { buildId } from './factories';
import { FakeRefusal } from './fakeApiDiary';

const PRO_DURATION_MS = 30 * MS_PER_DAY;

function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

function findUser(api, email) {
  return api.users.find((user) => !user.isDeleted && user.account.email === normalizeEmail(email));
}

function checkEmailIsFree(api, email) {
  if (!findUser(api, email)) return;
  const message = 'An account with this email already exists.';
  throw new FakeRefusal(400, 'email_taken', { message, fields: { email: [message] } });
}

function mailLink(api, email) {
  api.mailedLinks.push({ email: normalizeEmail(email), code: buildId() });
}

function createUser(api, email, password) {
  const account = {
    id: buildId(),
    email: normalizeEmail(email),
    isEmailConfirmed: false,
    hasPassword: password !== null,
    disclaimerAcceptedAt: null,
  };
  return api.addUser({ account, password });
}

const PUBLIC_ROUTES = {
  'POST /auth/signup': (api, { body }) => {
    checkEmailIsFree(api, body.email);
    mailLink(api, body.email);
    return api.createSession(createUser(api, body.email, body.password));
  },
  'POST /auth/login': (api, { body }) => {
    const user = findUser(api, body.email);
    if (user?.password === body.password) return api.createSession(user);
    throw new FakeRefusal(400, 'invalid_credentials', { message: 'Wrong email or password.' });
  },
  'POST /auth/link': (api, { body }) => mailLink(api, body.email),
  'POST /auth/verify': (api, { body }) => {
    const link = api.mailedLinks.find(({ code }) => code === body.code);
    if (!link) throw new FakeRefusal(400, 'link_invalid');
    if (link.isUsed) throw new FakeRefusal(400, 'link_used');
    if (link.isExpired) throw new FakeRefusal(400, 'link_expired');
    link.isUsed = true;
    const user = findUser(api, link.email) ?? createUser(api, link.email, null);
    user.account.isEmailConfirmed = true;
    return api.createSession(user);
  },
};

const USER_ROUTES = {
  'POST /auth/refresh': (api, user) => api.createSession(user),
  'POST /auth/logout': (api, user, { token }) => void api.usersByToken.delete(token),
  'GET /account': (api, user) => user.account,
  'PATCH /account': (api, user, { body }) => {
    if (!body.email) return Object.assign(user.account, body);
    checkEmailIsFree(api, body.email);
    mailLink(api, body.email);
    return Object.assign(user.account, { email: normalizeEmail(body.email) });
  },
  'PUT /account/password': (api, user, { body }) => {
    user.password = body.password;
    user.account.hasPassword = true;
  },
  'DELETE /account': (api, user) => {
    user.isDeleted = true;
  },
  'POST /subscription/verify': (api, user, { body }) => {
    if (!body.receipt.startsWith('fake-pro:')) throw new FakeRefusal(400, 'receipt_refused');
    return Object.assign(user.account, { proExpiresAt: addMs(api.now, PRO_DURATION_MS) });
  },
  'POST /support': (api, user, { body }) => {
    const plan = getPlan(user.account, new Date(api.now));
    if (plan === 'free') throw new FakeRefusal(403, 'plan_required');
    if (!api.supportRequests.some(({ id }) => id === body.id)) api.supportRequests.push(body);
  },
  'GET /sync': (api, user, { params }) => user.diary.getSyncPage(params.cursor, api.pageSize),
  'POST /photos': (api, user, { body }) => {
    const [id] = body.getAll('id');
    user.diary.photoIds.add(id);
    return { id };
  },
};

function routeRecordRequest(api, { diary }, { method, path, body, params }) {
  const [, resource, id] = path.split('/');
  const [collection] = Object.entries(RESOURCE_PATHS).find(([, value]) => value === `/${resource}`);
  if (method === 'DELETE') return diary.deleteRecord(collection, id, params?.mergedIntoId);
  const latestTime = addMs(api.now, FUTURE_TOLERANCE_MINUTES * MS_PER_MINUTE);
  return diary.saveRecord(collection, body, api.refusesFutureTimes && latestTime);
}

/** Returns the response body, or undefined for a 204. Throws `FakeRefusal` for a 4xx. */
export function routeRequest(api, request) {
  const route = `${request.method} ${request.path}`;
  if (route in PUBLIC_ROUTES) return PUBLIC_ROUTES[route](api, request);
  const user = api.usersByToken.get(request.token);
  if (!user) throw new FakeRefusal(401, 'not_authenticated');
  if (user.isDeleted) throw new FakeRefusal(401, 'account_deleted');
  if (route in USER_ROUTES) return USER_ROUTES[route](api, user, request);
  return routeRecordRequest(api, user, request);
}
