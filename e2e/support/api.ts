import { randomInt, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { API_URL } from './environment';

export const PHOTO_PATH = path.join(__dirname, '../assets/photo.jpg');
export const AREA = 'nablus-rafidia';
export const ADDRESS = 'رفيديا، قرب المستشفى، الطابق الثالث';

const STAGES = ['on_the_way', 'inspecting', 'price_set', 'in_progress', 'done'];

/** Calls the API as one user, to set up and inspect what a test does on screen. */
export class TestUser {
  token = '';
  user: any;

  get id(): string {
    return this.user.id;
  }

  async call(method: string, route: string, body?: object) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${API_URL}${route}`, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    if (!response.ok)
      throw new Error(`${method} ${route}: status=${response.status} ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  get = (route: string) => this.call('GET', route);
  post = (route: string, body?: object) => this.call('POST', route, body);

  async uploadPhoto(purpose: string): Promise<string> {
    const form = new FormData();
    form.set('purpose', purpose);
    form.set('file', new Blob([readFileSync(PHOTO_PATH)], { type: 'image/jpeg' }), 'photo.jpg');
    return (await this.post('/media', form)).path;
  }
}

export interface Job {
  id: string;
  offerId: string;
  description: string;
  customer: TestUser;
  provider: TestUser;
}

/** Tests share one database, so text that a test looks for carries a suffix of its own. */
export function makeUnique(text: string): string {
  return `${text} ${randomInt(36 ** 4, 36 ** 5).toString(36)}`;
}

/** Pass the subject of a seeded account, or none for a new account. */
export async function signIn(subject: string = randomUUID()): Promise<TestUser> {
  const account = new TestUser();
  return Object.assign(account, await account.post('/auth/google', { idToken: `dev:${subject}` }));
}

export async function createUser(role: string, displayName: string, areaId = AREA): Promise<TestUser> {
  const account = await signIn();
  const phone = `0599${randomInt(100_000, 1_000_000)}`;
  account.user = await account.call('PATCH', '/me', { role, displayName, phone, areaId, acceptsTerms: true });
  return account;
}

export function createCustomer(displayName = 'ليلى خليل', areaId = AREA): Promise<TestUser> {
  return createUser('customer', displayName, areaId);
}

export async function createApplicant(
  displayName = 'رامي حمدان',
  application: object = {},
): Promise<TestUser> {
  const account = await createUser('provider', displayName);
  await account.call('PUT', '/me/provider', {
    kind: 'craftsperson',
    displayName,
    fields: ['plumbing'],
    cityId: 'nablus',
    areaIds: [AREA],
    bio: 'تمديدات صحية وكشف تسريبات وسخانات شمسية.',
    identityPhoto: await account.uploadPhoto('identity'),
    portfolio: [],
    ...application,
  });
  account.user = await account.get('/me');
  return account;
}

export async function createProvider(displayName = 'سامر عودة', application: object = {}): Promise<TestUser> {
  const account = await createApplicant(displayName, application);
  await (await signIn('reviewer')).post(`/reviewer/providers/${account.id}/approve`);
  account.user = await account.get('/me');
  return account;
}

export function createRequest(customer: TestUser, request: object = {}) {
  const description = makeUnique('في مي بتنقط تحت المجلى والتسريب مستمر');
  return customer.post('/requests', { field: 'plumbing', description, addressText: ADDRESS, ...request });
}

export function createOffer(provider: TestUser, requestId: string, terms: object = {}) {
  return provider.post('/offers', {
    requestId,
    inspectionFee: 50,
    estMin: 100,
    estMax: 200,
    arrivalMinutes: 45,
    ...terms,
  });
}

interface JobOptions {
  customer?: TestUser;
  provider?: TestUser;
  request?: object;
  /** The estimate is 100–200, so any other price stays pending at price_set. */
  price?: number;
  priceReason?: string;
}

/** With status 'open' the provider's offer stays pending. */
export async function createJob(status: string, options: JobOptions = {}): Promise<Job> {
  const { price = 150, priceReason = 'الماسورة داخل الحيط مصدّية ولازم تتغير.' } = options;
  const customer = options.customer ?? (await createCustomer());
  const provider = options.provider ?? (await createProvider());
  const { id, description } = await createRequest(customer, options.request);
  const offer = await createOffer(provider, id);
  if (status !== 'open') await customer.post(`/offers/${offer.id}/accept`);
  const stageCount = status === 'closed' ? STAGES.length : STAGES.indexOf(status) + 1;
  for (const stage of STAGES.slice(0, stageCount)) {
    const priceValues = stage === 'price_set' ? { price, reason: priceReason } : {};
    await provider.post(`/requests/${id}/stage`, { status: stage, ...priceValues });
  }
  if (status === 'closed') await customer.post(`/requests/${id}/confirm`);
  return { id, offerId: offer.id, description, customer, provider };
}
