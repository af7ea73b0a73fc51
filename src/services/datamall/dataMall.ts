import { type FailureReason, FetchFailure } from "@/domain/feed/fetchFailure";
import { SECOND } from "@/domain/time";

export const DATAMALL_URL = "https://datamall2.mytransport.sg/ltaodataservice";

const TIMEOUT = 8 * SECOND;

export interface DataMallConfig {
  baseUrl: string;
  accountKey: string | undefined;
  fetch: (url: string, init: RequestInit) => Promise<Pick<Response, "ok" | "status" | "text">>;
}

export interface DataMall {
  /** The answer's JSON, or null for an empty body. Tries once, and rejects with a `FetchFailure`. */
  get(path: string, query: Record<string, string>): Promise<unknown>;
}

export function createDataMall({ baseUrl, accountKey, fetch }: DataMallConfig): DataMall {
  async function request(url: string, signal: AbortSignal): Promise<unknown> {
    const key = accountKey?.trim();
    if (!key) throw new FetchFailure("noKey");
    try {
      const response = await fetch(url, { headers: { AccountKey: key }, signal });
      const body = await response.text();
      if (!response.ok) throw new FetchFailure(refusalReason(response.status, body));
      return body === "" ? null : JSON.parse(body);
    } catch (error) {
      if (error instanceof FetchFailure) throw error;
      throw new FetchFailure(error instanceof SyntaxError ? "badAnswer" : "unreachable");
    }
  }

  return {
    get: (path, query) =>
      new Promise((resolve, reject) => {
        const controller = new AbortController();
        // Rejects first, so that a transport that ignores the abort cannot hold up later polls.
        const timer = setTimeout(() => {
          reject(new FetchFailure("timeout"));
          controller.abort();
        }, TIMEOUT);
        request(`${baseUrl}/${path}?${new URLSearchParams(query)}`, controller.signal)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
  };
}

function refusalReason(status: number, body: string): FailureReason {
  if (status === 429 || /quota/i.test(body)) return "quota";
  return status === 401 ? "refusedKey" : "badAnswer";
}
