import axios, {type AxiosInstance, isAxiosError} from 'axios';

import {convertRequestError, hasErrorCode} from './errors';
import {replaceUnknownEnums} from './replaceUnknownEnums';

const REQUEST_TIMEOUT_MS = 20_000;

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** The server rejected the token that `getToken` currently returns. */
  onInvalidToken?: () => void;
}

export function createApiClient({
  baseUrl,
  getToken,
  onInvalidToken,
}: ApiClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Repeats the key (`a=1&a=2`), as the server expects.
    paramsSerializer: {indexes: null},
  });

  const getAuthorization = (): string | undefined => {
    const token = getToken();
    return token === undefined ? undefined : `Bearer ${token}`;
  };

  client.interceptors.request.use(
    config => {
      config.headers.Authorization = getAuthorization();
      return config;
    },
    undefined,
    // The request must carry the token of the account that made the call.
    {synchronous: true},
  );

  client.interceptors.response.use(response => ({
    ...response,
    data: replaceUnknownEnums(response.data),
  }));

  client.interceptors.response.use(undefined, (cause: unknown) => {
    const error = convertRequestError(cause);
    const isCurrentToken =
      isAxiosError(cause) &&
      cause.config?.headers.Authorization === getAuthorization();
    if (isCurrentToken && hasErrorCode(error, 'invalidToken')) {
      onInvalidToken?.();
    }
    throw error;
  });

  return client;
}
