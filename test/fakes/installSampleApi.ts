import axios, { AxiosError } from 'axios';
import openApi from '../../server/openapi.json';

export const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';
export const SAMPLE_DATE = '2026-06-01';
export const SERVER_TIME = `${SAMPLE_DATE}T09:00:00+08:00`;

const STRINGS_BY_FORMAT = {
  uuid: SAMPLE_ID,
  date: SAMPLE_DATE,
  'date-time': SERVER_TIME,
};

/** Properties that need more than their schema says. */
const VALUES_BY_PROPERTY = {
  expiresAt: '2999-01-01T00:00:00Z',
  isSupervisor: true,
  month: SAMPLE_DATE.slice(0, 7),
  mustChangePassword: false,
  nextCursor: null,
  standardDayMinutes: 480,
  timezone: 'Asia/Taipei',
  url: 'https://canteen.example',
};

function buildObject({ properties = {} }, isSparse) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [
      name,
      name in VALUES_BY_PROPERTY
        ? VALUES_BY_PROPERTY[name]
        : buildSample(schema, isSparse),
    ]),
  );
}

function buildSample(schema, isSparse) {
  if (schema.$ref) {
    const name = schema.$ref.split('/').pop();
    return buildSample(openApi.components.schemas[name], isSparse);
  }
  // Null is the last variant of a nullable value.
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) {
    return buildSample(variants.at(isSparse ? -1 : 0), isSparse);
  }
  const literal = schema.const ?? schema.enum?.at(isSparse ? -1 : 0);
  if (literal !== undefined) {
    return literal;
  }
  switch (schema.type) {
    case 'object':
      return buildObject(schema, isSparse);
    case 'array':
      return [buildSample(schema.items, isSparse)];
    case 'string':
      return STRINGS_BY_FORMAT[schema.format] ?? 'Sample';
    case 'integer':
    case 'number':
      return isSparse ? 0 : 2;
    case 'boolean':
      return !isSparse;
    default:
      return null;
  }
}

function buildResponseBody({ method, url }, isSparse) {
  const [, operations] = Object.entries(openApi.paths).find(([path]) =>
    new RegExp(`^${path.replace(/\{\w+\}/g, SAMPLE_ID)}$`).test(url),
  );
  const [successResponse] = Object.values(operations[method].responses);
  const schema = successResponse.content?.['application/json']?.schema;
  return schema && buildSample(schema, isSparse);
}

/**
 * Answers the calls of later API clients with samples built from the OpenAPI file.
 * Sparse samples hold 0, false and null wherever their schema allows.
 * `intercept` may delay a call, or resolve to an error response as `{ status, data }`.
 * Returns the list of calls, which grows.
 */
export function installSampleApi({ isSparse = false, intercept } = {}) {
  const calls = [];
  axios.defaults.adapter = async config => {
    calls.push(config);
    const response = { config, headers: { 'x-server-time': SERVER_TIME } };
    const failure = await intercept?.(config);
    if (failure) {
      throw new AxiosError('', '', config, {}, { ...response, ...failure });
    }
    return {
      ...response,
      status: 200,
      data: buildResponseBody(config, isSparse),
    };
  };
  return calls;
}
