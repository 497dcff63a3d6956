import type { AxiosInstance } from 'axios';

import type { Account, AccountUpdate, Credentials, Session, SupportRequest } from './types';

export class AccountApi {
  constructor(private readonly client: AxiosInstance) {}

  async signUp(credentials: Credentials): Promise<Session> {
    return (await this.client.post<Session>('/auth/signup', credentials)).data;
  }

  async signIn(credentials: Credentials): Promise<Session> {
    return (await this.client.post<Session>('/auth/login', credentials)).data;
  }

  async requestLink(email: string): Promise<void> {
    await this.client.post('/auth/link', { email });
  }

  async verifyLink(code: string): Promise<Session> {
    return (await this.client.post<Session>('/auth/verify', { code })).data;
  }

  async renewSession(): Promise<Session> {
    return (await this.client.post<Session>('/auth/refresh')).data;
  }

  async revokeToken(): Promise<void> {
    await this.client.post('/auth/logout');
  }

  async updateAccount(update: AccountUpdate): Promise<Account> {
    return (await this.client.patch<Account>('/account', update)).data;
  }

  async setPassword(password: string): Promise<void> {
    await this.client.put('/account/password', { password });
  }

  async deleteAccount(): Promise<void> {
    await this.client.delete('/account');
  }

  async verifyReceipt(receipt: string): Promise<Account> {
    return (await this.client.post<Account>('/subscription/verify', { receipt })).data;
  }

  async sendSupportRequest(request: SupportRequest): Promise<void> {
    await this.client.post('/support', request);
  }
}
