import { create as createAxios, isAxiosError, type AxiosError, type AxiosResponse } from 'axios';

import { ApiError, createNetworkError, createStatusError, createTimeoutError } from './api-error';
import { resolveUrl, type ApiClient, type ApiRequest, type ServerCredentials } from './request';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(getCredentials: () => ServerCredentials): ApiClient {
  const client = createAxios({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  client.interceptors.request.use(
    (config) => {
      const { token } = getCredentials();
      if (token) config.headers.Authorization ??= `Bearer ${token}`;
      return config;
    },
    null,
    // A request must carry the token of the session that sent it, even if that session then ends.
    { synchronous: true },
  );

  return {
    async send(request) {
      try {
        const response = await client.request({
          method: request.method,
          url: resolveUrl((request.credentials ?? getCredentials()).serverUrl, request),
          data: request.form ? buildFormData(request.form) : request.body,
          headers: buildHeaders(request),
          timeout: request.timeoutMs,
        });
        return readBody(response);
      } catch (error) {
        throw isAxiosError(error) ? convertAxiosError(error) : error;
      }
    },
  };
}

function buildHeaders({ form, idempotencyKey, credentials }: ApiRequest) {
  return {
    ...(credentials && { Authorization: `Bearer ${credentials.token}` }),
    ...(form && { 'Content-Type': 'multipart/form-data' }),
    ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
  };
}

function buildFormData(form: NonNullable<ApiRequest['form']>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(form)) {
    // React Native's FormData takes a file as { uri, name, type }; the DOM types only know Blob.
    if (value !== undefined) formData.append(name, value as string | Blob);
  }
  return formData;
}

function readBody({ data }: AxiosResponse) {
  if (data === '') return undefined;
  // A Wi-Fi sign-in page answers 200 with HTML, which must not count as a saved write.
  if (typeof data !== 'object') throw createNetworkError();
  return data;
}

function convertAxiosError({ code, response }: AxiosError<Partial<ApiError> | null>): ApiError {
  if (!response?.status) return code === 'ETIMEDOUT' ? createTimeoutError() : createNetworkError();
  const { status, data } = response;
  if (typeof data?.code !== 'string' || typeof data.message !== 'string') {
    return createStatusError(status);
  }
  const { message, fieldErrors } = data;
  return new ApiError({ status, code: data.code, message, fieldErrors });
}
