import { clamp, Mutex, random, retry } from 'es-toolkit';
import { io, type Socket } from 'socket.io-client';

import { type ErrorBody, type ErrorCode, type ErrorResponse, pairTill } from '@/api/generated';
import type { PaymentMethod } from '@/domain/records';

import { createApiClient } from '../api-client';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['internal_error', 'rate_limited', 'service_unavailable'];

/** Amounts are chhertum, `quantity` counts units with up to three decimals, and `occurredAt` is ISO 8601. */
export interface TillSale {
  tillSaleId: string;
  amount: number;
  method: PaymentMethod;
  items: { name: string; quantity: number; unit?: string | null; unitPrice: number }[];
  occurredAt: string;
}

interface SaleAcknowledgement {
  status: 'recorded' | 'duplicate' | 'conflict';
  transactionId: string;
}

interface TillEvents {
  sale: (sale: TillSale, acknowledge: (response: SaleAcknowledgement | ErrorResponse) => void) => void;
}

class TillRefusalError extends Error {
  readonly code: ErrorCode;

  constructor({ code, message, details }: ErrorBody) {
    super(
      `The server answered ${code}: ${message}${details.fields ? ` ${JSON.stringify(details.fields)}` : ''}`,
    );
    this.code = code;
  }
}

function isTransientError(error: unknown): boolean {
  return !(error instanceof TillRefusalError) || TRANSIENT_ERROR_CODES.includes(error.code);
}

function getRetryDelayMs(attemptIndex: number): number {
  const jitterFactor = random(1, 1.5);
  return clamp(MIN_RETRY_DELAY_MS * 2 ** attemptIndex * jitterFactor, MAX_RETRY_DELAY_MS);
}

/** A till that follows `docs/till-protocol.md`. It keeps unacknowledged sales in memory only. */
export class TillClient {
  /** `socket.disconnect()` and `socket.connect()` simulate a dropped link; pending sales are sent afterwards. */
  readonly socket: Socket<Record<string, never>, TillEvents>;
  private readonly abortController = new AbortController();
  private readonly sendMutex = new Mutex();
  private refusedConnectionCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(apiUrl: string, tillToken: string) {
    this.socket = io(`${apiUrl}/till`, {
      auth: { token: tillToken },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelay: MIN_RETRY_DELAY_MS,
      reconnectionDelayMax: MAX_RETRY_DELAY_MS,
    });
    this.socket.on('connect', () => {
      this.refusedConnectionCount = 0;
    });
    // Socket.IO reconnects after a transport failure, but not after the server refuses or closes the socket.
    this.socket.on('connect_error', (error: Error & { data?: ErrorResponse }) => {
      if (error.data) this.handleRefusedConnection(new TillRefusalError(error.data.error));
    });
    this.socket.on('disconnect', (reason) => {
      if (reason === 'io server disconnect') this.scheduleReconnect();
    });
  }

  /** Sends `sale`, after all earlier sales, until it is acknowledged. Rejects on a permanent refusal. */
  async sendSale(sale: TillSale): Promise<SaleAcknowledgement> {
    const { signal } = this.abortController;
    await this.sendMutex.acquire();
    try {
      return await retry(() => this.emitSale(sale), {
        delay: getRetryDelayMs,
        shouldRetry: isTransientError,
        signal,
      });
    } catch (error) {
      signal.throwIfAborted();
      throw error;
    } finally {
      this.sendMutex.release();
    }
  }

  close(reason = new Error('The till client is closed')): void {
    clearTimeout(this.reconnectTimer);
    this.abortController.abort(reason);
    this.socket.disconnect();
  }

  private async emitSale(sale: TillSale): Promise<SaleAcknowledgement> {
    const response = await this.socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('sale', sale);
    if ('error' in response) throw new TillRefusalError(response.error);
    return response;
  }

  private handleRefusedConnection(error: TillRefusalError): void {
    if (isTransientError(error)) this.scheduleReconnect();
    else this.close(error);
  }

  private scheduleReconnect(): void {
    this.reconnectTimer = setTimeout(
      () => this.socket.connect(),
      getRetryDelayMs(this.refusedConnectionCount++),
    );
  }
}

/** Exchanges the owner's pairing code for a token and connects. */
export async function pairTillClient(
  apiUrl: string,
  code: string,
  label = 'Counter till',
): Promise<TillClient> {
  const { data } = await pairTill({ client: createApiClient(apiUrl), body: { code, label } });
  return new TillClient(apiUrl, data.tillToken);
}
