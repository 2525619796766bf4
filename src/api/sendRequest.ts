import type {AxiosInstance, AxiosRequestConfig} from 'axios';

export interface RequestOptions
  extends Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'> {
  client: AxiosInstance;
}

/** Every generated API function calls this with its last argument as `options`. */
export async function sendRequest<Response>(
  config: AxiosRequestConfig,
  options?: RequestOptions,
): Promise<Response> {
  if (options === undefined) {
    throw new Error(`options.client is required for ${config.url}`);
  }
  const {client, ...overrides} = options;
  const response = await client.request<Response>({...config, ...overrides});
  return response.data;
}
