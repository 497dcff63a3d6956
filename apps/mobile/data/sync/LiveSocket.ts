import { z } from 'zod';

import type { DataPlatform, Socket } from '../platform';
import { Backoff } from './Backoff';

const announcementSchema = z.object({ cursor: z.number() });

interface LiveSocketOptions {
  apiUrl: string;
  platform: DataPlatform;
  getToken(): string;
  onCursor(cursor: number): void;
  /** An accepted connection ended, which is also how the server signals a revoked token. */
  onDisconnect(): void;
}

/** Listens for the server's cursor, and reconnects with backoff. */
export class LiveSocket {
  private readonly backoff: Backoff;
  private socket: Socket | undefined;

  constructor(private readonly options: LiveSocketOptions) {
    this.backoff = new Backoff(options.platform);
  }

  /** Replaces the connection: one that outlived a network change can be dead without an event. */
  reconnect(): void {
    this.close();
    this.connect();
  }

  close(): void {
    this.backoff.reset();
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private connect(): void {
    const { options } = this;
    const socket = options.platform.openSocket(`${options.apiUrl.replace(/^http/, 'ws')}/live`);
    let isAccepted = false;
    socket.onopen = () => socket.send(JSON.stringify({ token: options.getToken() }));
    socket.onmessage = ({ data }) => {
      isAccepted = true;
      this.backoff.reset();
      options.onCursor(announcementSchema.parse(JSON.parse(String(data))).cursor);
    };
    socket.onclose = () => {
      this.backoff.scheduleRetry(() => this.connect());
      if (isAccepted) options.onDisconnect();
    };
    this.socket = socket;
  }
}
