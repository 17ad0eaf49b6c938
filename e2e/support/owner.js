import { randomUUID } from 'node:crypto';

import axios, { create as createHttpClient } from 'axios';

import { apiUrl } from './addresses';

const baseURL = `${apiUrl}/api/v1`;

/** Returns the owner's credentials and token, and `api`, whose calls resolve to the body. */
async function authenticateOwner(path, credentials) {
  const { data } = await axios.post(path, credentials, { baseURL });
  const api = createHttpClient({ baseURL, headers: { Authorization: `Bearer ${data.token}` } });
  api.interceptors.response.use((response) => response.data);
  return { ...credentials, token: data.token, api };
}

export function generateCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

export function logInOwner(credentials) {
  return authenticateOwner('/auth/login', credentials);
}

export async function registerOwner() {
  const owner = await authenticateOwner('/auth/register', generateCredentials());
  await owner.api.patch('/business', {
    name: 'Lemon Tree Bakery',
    timeZone: 'America/New_York',
    onboardingCompleted: true,
  });
  return owner;
}
