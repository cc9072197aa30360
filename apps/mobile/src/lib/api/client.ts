import type { Page } from "@roundbook/backend/common/dto/page.dto";
import { ERROR_MESSAGES, type ErrorBody } from "@roundbook/domain/errors";
import { MAX_PAGE_SIZE } from "@roundbook/domain/request-limits";
import axios, { type AxiosRequestConfig } from "axios";
import axiosRetry, { exponentialDelay, isSafeRequestError } from "axios-retry";
import { generateId } from "../ids";
import { checkServer } from "../offline/connectivity";
import { ApiError } from "./api-error";

export const REQUEST_TIMEOUT_MS = 15_000;

export type Credentials = { token: string; onAccessError: (error: ApiError) => void };

const http = axios.create();
axiosRetry(http, { retries: 2, retryDelay: exponentialDelay, retryCondition: isSafeRequestError });

let currentCredentials: Credentials | undefined;

// A write that got no answer keeps its key, so Retry cannot apply it twice.
const unansweredKeysByRequest = new Map<string, string>();

export function setServerUrl(serverUrl: string): void {
  http.defaults.baseURL = serverUrl;
}

export function setCredentials(credentials: Credentials | undefined): void {
  currentCredentials = credentials;
  unansweredKeysByRequest.clear();
}

function toApiError(error: unknown, hasTimedOut: boolean): ApiError {
  const response = axios.isAxiosError<Partial<ErrorBody> | undefined>(error)
    ? error.response
    : undefined;
  // An error page from a proxy or a captive portal has no code, and counts as no answer.
  if (response?.data?.code && response.data.code in ERROR_MESSAGES) {
    return new ApiError({ ...(response.data as ErrorBody), status: response.status });
  }
  return hasTimedOut
    ? new ApiError({ code: "timeout", message: "The server took too long to answer" })
    : new ApiError({ code: "network", message: "The server cannot be reached" });
}

/** `timeout` covers all attempts together. */
export async function sendRequest<Response>(
  { timeout = REQUEST_TIMEOUT_MS, ...config }: AxiosRequestConfig,
  credentials: Credentials | undefined = currentCredentials,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeout);
  try {
    const headers = {
      ...(config.headers as object),
      ...(credentials && { Authorization: `Bearer ${credentials.token}` }),
    };
    return (await http.request<Response>({ ...config, headers, signal: controller.signal })).data;
  } catch (cause) {
    const error = toApiError(cause, controller.signal.aborted);
    const { status } = error.details;
    if (status === undefined || status === 503) void checkServer();
    if (status === 401 || error.isSetupRequired) credentials?.onAccessError(error);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/** The address and headers of a GET that a native module sends in place of axios. */
export function resolveRequest(
  url: string,
  params?: object,
): { uri: string; headers: Record<string, string> } {
  const headers = { Authorization: `Bearer ${currentCredentials?.token}` };
  return { uri: http.getUri({ url, params }), headers };
}

async function sendWrite<Response>(method: string, url: string, data?: unknown): Promise<Response> {
  const request = JSON.stringify([method, url, data]);
  const key = unansweredKeysByRequest.get(request) ?? generateId();
  // Only an immediate repeat is a retry: after another write, the same request is a new one.
  unansweredKeysByRequest.clear();
  try {
    return await sendRequest<Response>({ method, url, data, headers: { "Idempotency-Key": key } });
  } catch (error) {
    // Without credentials the request is a sign-in, whose password must not stay in memory.
    if (currentCredentials && !(error as ApiError).isRefusal)
      unansweredKeysByRequest.set(request, key);
    throw error;
  }
}

async function getAllPages<Item>(url: string, params?: object): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await sendRequest({
      url,
      params: { ...params, limit: MAX_PAGE_SIZE, cursor },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const api = {
  get: <Response>(url: string, params?: object): Promise<Response> => sendRequest({ url, params }),
  getAllPages,
  post: <Response>(url: string, body?: unknown): Promise<Response> => sendWrite("POST", url, body),
  put: <Response>(url: string, body?: unknown): Promise<Response> => sendWrite("PUT", url, body),
  patch: <Response>(url: string, body: unknown): Promise<Response> => sendWrite("PATCH", url, body),
  delete: <Response = void>(url: string): Promise<Response> => sendWrite("DELETE", url),
};
