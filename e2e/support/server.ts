import accounts from '../../dev/accounts.json';
import { API_URL } from './environment';

export async function callApi(method, urlPath, body?, token?) {
  const response = await fetch(API_URL + urlPath, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(
      `${method} ${urlPath} returned ${response.status}: ${text}`,
    );
  }
  return text ? JSON.parse(text) : null;
}

/** Sets the server's clock, which keeps running; null restores the real time. */
export function setServerTime(now) {
  return callApi('PUT', '/dev/clock', { now });
}

/** Creates a company that no other test uses. See dev/server for the description's fields. */
export async function createCompany(description) {
  const company = await callApi('POST', '/dev/companies', description);
  const { companyCode, password } = company;
  return {
    ...company,
    getLogin: account => ({ companyCode, account, password }),
  };
}

/** Returns the seeded factory's first login with `role`. */
export function getSeedLogin(role) {
  const { companyCode, account, password } = accounts.find(
    login => login.role === role,
  );
  return { companyCode, account, password };
}

/** Signs in through the API and returns a `callApi` that acts as that employee. */
export async function createApiCaller(login) {
  const { token } = await callApi('POST', '/auth/login', login);
  return (method, urlPath, body?) => callApi(method, urlPath, body, token);
}
