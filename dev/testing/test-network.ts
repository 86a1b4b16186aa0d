import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import type { ErrorCode, ErrorDetails, ErrorResponse } from '@/api/generated';

/**
 * `offline` and `refusing` stop a request before the server. The others let the server process it: `slow` holds
 * the response until `clearFault`, `lostResponse` drops it, and `replay` delivers the request twice.
 */
export type NetworkFault = 'offline' | 'refusing' | 'slow' | 'lostResponse' | 'replay';

export interface ApiRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer<ArrayBuffer>;
}

export interface ApiResponse {
  status: number;
  json: string;
}

export type RequestHandler = (request: ApiRequest) => ApiResponse | Promise<ApiResponse>;

export function buildResponse<Body>(body: Body, status = 200): ApiResponse {
  return { status, json: JSON.stringify(body) };
}

export function buildErrorResponse(status: number, code: ErrorCode, details: ErrorDetails = {}): ApiResponse {
  return buildResponse<ErrorResponse>({ error: { code, message: code, details } }, status);
}

/** One device's loopback connection to `handleRequest`. It refuses WebSockets, so a device pulls only when it syncs. */
export class TestNetwork {
  readonly requestedPaths: string[] = [];
  selectFault: (request: ApiRequest) => NetworkFault | null = () => null;
  private readonly events = new EventEmitter();
  private readonly server = createServer({ keepAliveTimeout: 0 }, (message, response) =>
    this.serveRequest(message, response),
  ).on('upgrade', (_message, socket) => socket.destroy());

  constructor(private readonly handleRequest: RequestHandler) {}

  /** Returns the API URL for the device. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const address = this.server.address();
    if (address === null || typeof address === 'string')
      throw new Error(`address must have a port, got ${address}`);
    return `http://127.0.0.1:${address.port}`;
  }

  /** Applies `fault` to the requests whose path ends with `pathSuffix`. */
  setFault(fault: NetworkFault, pathSuffix = ''): void {
    this.selectFault = ({ url }) => (url.pathname.endsWith(pathSuffix) ? fault : null);
  }

  clearFault(): void {
    this.selectFault = () => null;
    this.events.emit('release');
  }

  async waitForHeldResponse(): Promise<void> {
    await once(this.events, 'hold');
  }

  close(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  private async serveRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = 'GET', headers } = message;
    const url = new URL(message.url ?? '/', 'http://127.0.0.1');
    // The device can abort a request before its body has arrived.
    const body = await buffer(message).catch(() => null);
    const result = body && (await this.deliverRequest({ method, url, headers, body }));
    if (result === null) response.destroy();
    else response.writeHead(result.status, { 'Content-Type': 'application/json' }).end(result.json);
  }

  private async deliverRequest(request: ApiRequest): Promise<ApiResponse | null> {
    const fault = this.selectFault(request);
    this.requestedPaths.push(request.url.pathname);
    if (fault === 'offline') return null;
    if (fault === 'refusing') return buildErrorResponse(503, 'service_unavailable');
    const [result] = await Promise.all([
      this.handleRequest(request),
      fault === 'replay' && this.handleRequest(request),
    ]);
    if (fault === 'slow') {
      this.events.emit('hold');
      await once(this.events, 'release');
    }
    return fault === 'lostResponse' ? null : result;
  }
}
