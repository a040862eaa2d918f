import * as z from 'zod/mini';
import { tokensResponseSchema, type TokensResponse } from '@Core/wire';
import { AccountErasedError, isRefusal, SignInExpiredError, type Erasure } from './failures';
import type { Network } from './Network';
import { request, type Call } from './request';

const EXPIRY_MARGIN_MS = 30_000;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** By the phone's clock, in milliseconds. It only saves a request: a 401 also refreshes. */
  expiresAt: number;
}

export function tokensFrom({ expiresIn, ...tokens }: TokensResponse, now: Date): Tokens {
  return { ...tokens, expiresAt: now.getTime() + expiresIn * 1000 };
}

/** Ends one phone's session on the server. */
export function revoke(network: Network, { refreshToken }: Tokens): Promise<unknown> {
  return request(network, { path: '/auth/signout', body: { refreshToken }, answer: z.unknown() });
}

export function requestRefresh(network: Network, refreshToken: string): Promise<TokensResponse> {
  return request(network, {
    path: '/auth/session/refresh',
    body: { refreshToken },
    answer: tokensResponseSchema,
  });
}

/** Calls the API as one account, and keeps its tokens fresh. */
export class ApiClient {
  private refreshing?: Promise<void>;
  /** Tokens of an ended session. Calls then only retry the refresh, which tells of a deletion. */
  private refused?: Tokens;

  constructor(
    private readonly network: Network,
    public tokens: Tokens,
    private readonly storeTokens: (tokens: Tokens) => Promise<void>,
    private readonly onErased: (erasure: Erasure) => void,
  ) {}

  async call<T>(call: Call<T>): Promise<T> {
    try {
      return await this.callWithFreshToken(call);
    } catch (error) {
      if (error instanceof AccountErasedError) this.onErased(error.erasure);
      throw error;
    }
  }

  private async callWithFreshToken<T>(call: Call<T>): Promise<T> {
    const isStale = this.network.clock.now().getTime() > this.tokens.expiresAt - EXPIRY_MARGIN_MS;
    if (isStale || this.tokens === this.refused) await this.refresh();
    const used = this.tokens;
    try {
      return await request(this.network, call, used.accessToken);
    } catch (error) {
      if (!isRefusal(error, 401)) throw error;
      if (this.tokens === used) await this.refresh();
      return request(this.network, call, this.tokens.accessToken);
    }
  }

  /** Simultaneous callers share one refresh. */
  private refresh(): Promise<void> {
    this.refreshing ??= this.rotate(this.tokens).finally(() => (this.refreshing = undefined));
    return this.refreshing;
  }

  private async rotate(spent: Tokens): Promise<void> {
    const answer = await requestRefresh(this.network, spent.refreshToken).catch(
      (error: unknown) => {
        if (!isRefusal(error, 401)) throw error;
        this.refused = spent;
      },
    );
    // The user signed in again meanwhile, and those tokens stay.
    if (this.tokens !== spent) return;
    if (!answer) throw new SignInExpiredError();
    this.tokens = tokensFrom(answer, this.network.clock.now());
    // If the keychain fails, syncing goes on from memory and the next refresh stores again.
    await this.storeTokens(this.tokens).catch(() => undefined);
  }
}
