import { randomInt, randomUUID } from 'node:crypto';
import cloneDeep from 'lodash/cloneDeep';
import type { ApiSchemas } from '../../src/api/responseSchemas';
import { isValidEmail } from '../../src/domain/method';
import { MemoryAccount } from './MemoryAccount';

const CODE_LIFETIME_SECONDS = 600;
const MAX_PAGE_RECORDS = 5000;

export interface ApiRequest {
  method: string;
  url: URL;
  token: string;
  body: unknown;
}

export interface ApiResponse {
  status: number;
  body?: object;
}

export function createErrorResponse(
  status: number,
  code: ApiSchemas['ApiErrorCode'],
): ApiResponse {
  return { status, body: { code, message: `in-memory server: ${code}` } };
}

/** The routes of server/openapi.yaml and the Go development server's /dev routes, without rate limits. */
export class MemoryApi {
  onCode: (email: string, code: string) => void = () => undefined;
  onChange: (account: MemoryAccount) => void = () => undefined;
  readonly accountsByToken = new Map<string, MemoryAccount>();
  private readonly accounts = new Map<string, MemoryAccount>();
  private readonly codes = new Map<string, { code: string; sentAt: number }>();
  private readonly restoresByPath = new Map<string, () => void>();
  private clockOffsetMs = 0;

  handleRequest(request: ApiRequest): ApiResponse {
    const { method, url, token, body } = request;
    const route = `${method} ${url.pathname}`;
    if (url.pathname.startsWith('/dev/')) {
      return this.handleDevelopmentRequest(request);
    }
    if (route === 'POST /auth/code') {
      return this.sendCode(body as ApiSchemas['SignInCodeRequest']);
    }
    if (route === 'POST /auth/verify') {
      return this.verifyCode(body as ApiSchemas['VerifyRequest']);
    }
    const account = this.accountsByToken.get(token);
    if (!account || this.accounts.get(account.email) !== account) {
      return createErrorResponse(401, 'unauthorized');
    }
    switch (route) {
      case 'POST /sync/push':
        return this.pushChanges(account, body as ApiSchemas['PushRequest']);
      case 'GET /sync/pull':
        return this.pullChanges(account, url.searchParams);
      case 'POST /auth/sign-out':
        this.accountsByToken.delete(token);
        return { status: 204 };
      case 'DELETE /account':
        this.accounts.delete(account.email);
        return { status: 204 };
      default: {
        const photo = account.data.photos.get(
          route.replace('GET /photos/', ''),
        );
        return photo
          ? { status: 200, body: photo }
          : createErrorResponse(404, 'not_found');
      }
    }
  }

  getSignInCode(email: string): string | undefined {
    return this.codes.get(email.toLowerCase())?.code;
  }

  private getTime(): number {
    return Date.now() + this.clockOffsetMs;
  }

  private sendCode({ email }: ApiSchemas['SignInCodeRequest']): ApiResponse {
    if (!isValidEmail(email)) {
      return createErrorResponse(400, 'invalid_email');
    }
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    this.codes.set(email.toLowerCase(), { code, sentAt: this.getTime() });
    this.onCode(email, code);
    return { status: 202, body: { expiresInSeconds: CODE_LIFETIME_SECONDS } };
  }

  private verifyCode(request: ApiSchemas['VerifyRequest']): ApiResponse {
    const email = request.email.toLowerCase();
    const serverTime = this.getTime();
    const sent = this.codes.get(email);
    if (!sent || sent.code !== request.code) {
      return createErrorResponse(400, 'code_incorrect');
    }
    if (serverTime - sent.sentAt > CODE_LIFETIME_SECONDS * 1000) {
      return createErrorResponse(400, 'code_expired');
    }
    const account = this.accounts.get(email) ?? new MemoryAccount(email);
    const token = randomUUID();
    this.codes.delete(email);
    this.accounts.set(email, account);
    this.accountsByToken.set(token, account);
    const { accountId } = account;
    return { status: 200, body: { token, accountId, email, serverTime } };
  }

  private getSyncMetadata(account: MemoryAccount) {
    return {
      serverTime: this.getTime(),
      latestTag: account.getLatestTag(),
      missingPhotos: account.getMissingPhotos(),
    };
  }

  private pushChanges(
    account: MemoryAccount,
    { latestTag, records, photos = [] }: ApiSchemas['PushRequest'],
  ): ApiResponse {
    if (!account.isKnownTag(latestTag)) {
      return createErrorResponse(410, 'unknown_tag');
    }
    const previousTag = account.getLatestTag();
    const body: ApiSchemas['PushResponse'] = {
      photoResults: photos.map(photo => account.pushPhoto(photo)),
      results: records.map(record =>
        account.pushRecord(record, this.getTime()),
      ),
      ...this.getSyncMetadata(account),
    };
    if (body.latestTag !== previousTag) {
      this.onChange(account);
    }
    return { status: 200, body };
  }

  private pullChanges(
    account: MemoryAccount,
    query: URLSearchParams,
  ): ApiResponse {
    const since = query.get('since');
    if (![since, query.get('latestTag')].every(t => account.isKnownTag(t))) {
      return createErrorResponse(410, 'unknown_tag');
    }
    const newRecords = account.getRecordsAfter(since);
    const limit = Number(query.get('limit') ?? MAX_PAGE_RECORDS);
    const records = newRecords.slice(0, limit);
    const body: ApiSchemas['PullResponse'] = {
      records,
      cursor: records.at(-1)?.changeTag ?? since,
      hasMore: records.length < newRecords.length,
      remainingCount: newRecords.length - records.length,
      ...this.getSyncMetadata(account),
    };
    return { status: 200, body };
  }

  private handleDevelopmentRequest({ url, body }: ApiRequest): ApiResponse {
    const { offsetMs, accountId } = (body ?? {}) as Record<string, unknown>;
    const account = [...this.accounts.values()].find(
      candidate => candidate.accountId === accountId,
    );
    const restoreBackup = this.restoresByPath.get(url.pathname);
    if (url.pathname === '/dev/clock') {
      this.clockOffsetMs = Number(offsetMs);
      return { status: 200, body: { serverTime: this.getTime() } };
    }
    if (url.pathname === '/dev/backups' && account) {
      const backupId = randomUUID();
      const backup = cloneDeep(account.data);
      this.restoresByPath.set(`/dev/backups/${backupId}/restore`, () => {
        account.data = cloneDeep(backup);
      });
      return { status: 201, body: { backupId } };
    }
    if (restoreBackup) {
      restoreBackup();
      return { status: 204 };
    }
    return createErrorResponse(404, 'not_found');
  }
}
