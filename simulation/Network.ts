import {
  AxiosError,
  getAdapter,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from "axios";

import type { Faults } from "./Faults";

const sendOverHttp = getAdapter("http");

/** The real HTTP transport, with requests dropped, responses lost and writes repeated later. */
export class Network {
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];
  private readonly requestsInFlight = new Set<Promise<unknown>>();

  constructor(private readonly faults: Faults) {}

  createAdapter(isProcessAlive: () => boolean): AxiosAdapter {
    return async (request) => {
      if (!isProcessAlive()) throw new AxiosError("The process has ended");
      if (request.method !== "get" && this.faults.drawFault("lateDuplicate"))
        this.delayedRequests.push(request);
      if (this.faults.drawFault("droppedRequest"))
        throw new AxiosError("The request was dropped");
      const response = await this.trackRequest(sendOverHttp(request));
      if (this.faults.drawFault("lostResponse"))
        throw new AxiosError("The response was lost");
      return response;
    };
  }

  /** Delivers the delayed duplicates, and waits until no request is in flight. */
  async flushRequests(): Promise<void> {
    await Promise.allSettled([
      ...this.delayedRequests.splice(0).map(sendOverHttp),
      ...this.requestsInFlight,
    ]);
  }

  private trackRequest<Response>(
    request: Promise<Response>,
  ): Promise<Response> {
    this.requestsInFlight.add(request);
    return request.finally(() => this.requestsInFlight.delete(request));
  }
}
