import { Socket } from "node:net";
import { Logger } from "@nestjs/common";
import type { Pool } from "pg";
import { createPool } from "./pool.ts";

const HEARTBEAT_INTERVAL_MS = 1000;
// Counting intervals, not elapsed time, keeps a blocked event loop from looking like a hang.
const MAX_MISSED_INTERVALS = 4;

/**
 * Detects a database that stops answering without closing its connections, where no statement
 * timeout can fire. It then destroys every connection, so waiting requests fail and pools reconnect.
 */
export class ConnectionWatchdog {
  isResponsive = true;

  private readonly logger = new Logger(ConnectionWatchdog.name);
  private readonly sockets = new Set<Socket>();
  private readonly pools: Pool[] = [];
  private readonly heartbeatPool: Pool;
  private readonly timer: NodeJS.Timeout;
  private isHeartbeatPending = false;
  private missedIntervalCount = 0;

  constructor(private readonly databaseUrl: string) {
    this.heartbeatPool = this.createPool(1);
    this.timer = setInterval(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS).unref();
  }

  createPool(size: number): Pool {
    const pool = createPool(this.databaseUrl, size, () => {
      const socket: Socket = new Socket().once("close", () => this.sockets.delete(socket));
      this.sockets.add(socket);
      return socket;
    });
    this.pools.push(pool);
    return pool;
  }

  /** Waits for open transactions. */
  async endPools(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all(this.pools.map((pool) => pool.end()));
  }

  private checkHeartbeat(): void {
    if (!this.isHeartbeatPending) {
      void this.sendHeartbeat();
    } else if (++this.missedIntervalCount >= MAX_MISSED_INTERVALS) {
      this.logger.warn("The database does not answer: closing every connection");
      this.isResponsive = false;
      for (const socket of this.sockets) socket.destroy();
    }
  }

  private async sendHeartbeat(): Promise<void> {
    this.isHeartbeatPending = true;
    this.missedIntervalCount = 0;
    // A prompt error is not a hang: requests receive the same error just as promptly.
    await this.heartbeatPool.query("SELECT").catch(() => undefined);
    this.isResponsive = this.missedIntervalCount < MAX_MISSED_INTERVALS;
    this.isHeartbeatPending = false;
  }
}
