import { randomUUID } from 'node:crypto';

import type * as Api from '@/api/generated';
import { canReplaceVersion } from '@/domain/conflicts';
import { MAX_PIN_ATTEMPTS, PIN_LOCKOUT_MS } from '@/domain/pin';

import { buildExtraction } from './receipt-fixtures';
import { StandInRecords } from './stand-in-records';
import { type ApiRequest, type ApiResponse, buildErrorResponse, buildResponse } from './test-network';
import { DEVICE_LINK, NOW, OWNER, STAFF } from './test-shop';

export const OWNER_PIN = '2580';
export const STAFF_PIN = '1357';

/** Serves the test shop's sign-in, sync and image routes from memory. A device's token is its id. */
export class StandInServer {
  time = NOW;
  pageSize = 1000;
  records = new StandInRecords();
  /** The business of whichever account signs in. */
  business = DEVICE_LINK.business;
  isAccountDeleted = false;
  readonly pinByMemberId = { [OWNER.id]: OWNER_PIN, [STAFF.id]: STAFF_PIN };
  readonly rejectionCodeByRecordId = new Map<string, Api.RejectionCode>();
  readonly heldRecords: Api.PushedRecord[] = [];
  readonly imageIds = new Set<string>();
  private readonly resultBySequence = new Map<string, Api.PushResult>();
  private readonly failedAttemptsByMemberId = new Map<string, number>();
  private syncEpoch: string = randomUUID();

  constructor() {
    this.records.save('business', DEVICE_LINK.business);
    this.records.save('settings', DEVICE_LINK.settings);
    this.records.save('staffMember', OWNER, STAFF);
  }

  /** A backup holds no images. */
  restoreBackup(backup: StandInRecords): void {
    this.records = backup;
    this.imageIds.clear();
    this.resultBySequence.clear();
    this.syncEpoch = randomUUID();
  }

  handleRequest = ({ url, headers, body }: ApiRequest): ApiResponse => {
    const path = url.pathname;
    if (path === '/auth/login')
      return buildResponse<Api.AccountSession>({ sessionToken: 'session', businessId: this.business.id });
    if (path === '/devices') return buildResponse(this.linkDevice(JSON.parse(body.toString())));

    if (this.isAccountDeleted) return buildErrorResponse(410, 'account_deleted');
    const device = this.records.list('device').find(({ id }) => headers.authorization === `Bearer ${id}`);
    if (!device) return buildErrorResponse(401, 'invalid_token');
    if (path === '/sync/push') return buildResponse(this.pushRecords(device, JSON.parse(body.toString())));
    if (path.endsWith('/image')) return this.storeImage(url.searchParams.get('imageId') ?? '');

    if (device.revoked) return buildErrorResponse(403, 'device_revoked');
    if (path === '/sync/pull')
      return this.pullChanges(url.searchParams.get('since') ?? `${this.syncEpoch}.0`);
    if (path === '/auth/pin') return this.verifyPin(JSON.parse(body.toString()));
    if (path === '/receipts/images') return buildResponse<Api.ImageList>({ imageIds: [...this.imageIds] });
    return path.endsWith('/extract')
      ? buildResponse(buildExtraction())
      : buildErrorResponse(404, 'not_found');
  };

  private linkDevice({ device }: Api.LinkDeviceRequest): Api.DeviceLink {
    const { records, time, business } = this;
    const id = randomUUID();
    const billSeries = 'ABCDEFGH'.charAt(records.list('device').length);
    records.save('device', { ...device, id, billSeries, revoked: false, lastSeenAt: time, updatedAt: time });
    const [staffMembers, devices] = [records.list('staffMember'), records.list('device')];
    return { ...DEVICE_LINK, deviceId: id, deviceToken: id, business, staffMembers, devices };
  }

  private pushRecords(device: Api.DeviceRecord, { records }: Api.PushRequest): Api.PushResponse {
    const results = records.map((pushed) => {
      const key = `${device.id}:${pushed.sequence}`;
      const result = this.resultBySequence.get(key) ?? this.applyRecord(device, pushed);
      this.resultBySequence.set(key, result);
      return result;
    });
    return { results, serverTime: this.time };
  }

  private applyRecord(device: Api.DeviceRecord, pushed: Api.PushedRecord): Api.PushResult {
    const { sequence, entity, data } = pushed;
    if (device.revoked) {
      this.heldRecords.push(pushed);
      return { sequence, outcome: 'held', code: null };
    }
    const stored = this.records.find(entity, data.id);
    const isSuperseded = stored !== undefined && !canReplaceVersion(stored, data);
    const code = isSuperseded ? null : this.findRejectionCode(pushed);
    if (isSuperseded || code !== null) {
      if (stored) this.records.save<keyof Api.Changes>(entity, stored);
      return { sequence, outcome: isSuperseded ? 'superseded' : 'rejected', code };
    }
    this.records.save(entity, { ...data, updatedAt: Math.min(data.updatedAt, this.time) });
    return { sequence, outcome: 'applied', code };
  }

  private findRejectionCode({ actorId, data }: Api.PushedRecord): Api.RejectionCode | null {
    if (!this.records.find('staffMember', actorId)) return 'forbidden';
    if ('customerId' in data && data.customerId && !this.records.find('customer', data.customerId))
      return 'unknown_reference';
    if ('payableId' in data && data.payableId && !this.records.find('payable', data.payableId))
      return 'unknown_reference';
    return this.rejectionCodeByRecordId.get(data.id) ?? null;
  }

  private pullChanges(cursor: string): ApiResponse {
    const [syncEpoch, sinceRevision] = cursor.split('.');
    if (syncEpoch !== this.syncEpoch) return buildErrorResponse(409, 'cursor_invalid');
    const { revision, ...page } = this.records.readPage(Number(sinceRevision), this.pageSize);
    return buildResponse<Api.PullResponse>({
      ...page,
      cursor: `${syncEpoch}.${revision}`,
      serverTime: this.time,
    });
  }

  private storeImage(imageId: string): ApiResponse {
    this.imageIds.add(imageId);
    return { status: 204, json: '' };
  }

  private verifyPin({ memberId, pin }: Api.VerifyPinRequest): ApiResponse {
    const member = this.records.list('staffMember').find(({ id, active }) => id === memberId && active);
    if (!member) return buildErrorResponse(404, 'not_found');
    const retryAfterSeconds = ((member.lockedUntil ?? 0) - this.time) / 1000;
    if (retryAfterSeconds > 0) return buildErrorResponse(423, 'member_locked', { retryAfterSeconds });

    const isCorrect = pin === this.pinByMemberId[memberId];
    const failedAttempts = isCorrect ? 0 : (this.failedAttemptsByMemberId.get(memberId) ?? 0) + 1;
    this.failedAttemptsByMemberId.set(memberId, failedAttempts % MAX_PIN_ATTEMPTS);
    if (isCorrect)
      return buildResponse<Api.PinVerification>({ pinVersion: member.pinVersion, ownerToken: null });
    if (failedAttempts < MAX_PIN_ATTEMPTS)
      return buildErrorResponse(401, 'wrong_pin', { remainingAttempts: MAX_PIN_ATTEMPTS - failedAttempts });
    this.records.update('staffMember', memberId, { lockedUntil: this.time + PIN_LOCKOUT_MS });
    return buildErrorResponse(423, 'member_locked', { retryAfterSeconds: PIN_LOCKOUT_MS / 1000 });
  }
}
