import { setTimeout as sleep } from "node:timers/promises";
import { Injectable, Logger } from "@nestjs/common";
import type { DefaultEventsMap as Events, Socket } from "socket.io";
import type { Identity } from "../access/caller.ts";
import { assertSetupComplete } from "../access/setup-steps.ts";
import { ApiError } from "../common/api-error.ts";
import { DatabaseService } from "../database/database.service.ts";
import { getMemberRooms } from "./rooms.ts";
import { SocketAccessRepository } from "./socket-access.repository.ts";

const RETRY_DELAY_MS = 1000;

type SocketData = Pick<Identity, "companyId" | "sessionId"> & { profile: string };

export type UserSocket = Socket<Events, Events, Events, SocketData>;

/** The values that the app keeps in its session, and must refetch when one of them changes. */
function serializeProfile(identity: Identity): string {
  const { role, displayName, mustChangePassword, mustSetUpTwoStep, timeZone, weekStart } = identity;
  return JSON.stringify([
    role,
    displayName,
    mustChangePassword,
    mustSetUpTwoStep,
    timeZone,
    weekStart,
  ]);
}

/** Decides who may hold a socket and which rooms it is in, at the handshake and afterwards. */
@Injectable()
export class SocketAccessService {
  private readonly logger = new Logger(SocketAccessService.name);
  private readonly pendingSockets = new Set<UserSocket>();
  private isRevalidating = false;

  constructor(
    private readonly repository: SocketAccessRepository,
    private readonly database: DatabaseService,
  ) {}

  async authenticateSocket(socket: UserSocket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    if (typeof token !== "string") throw new ApiError("session_expired");
    await this.database.runAsSession(token, async (caller) => {
      assertSetupComplete(caller);
      socket.data = {
        companyId: caller.companyId,
        sessionId: caller.sessionId,
        profile: serializeProfile(caller),
      };
      await socket.join(getMemberRooms(caller));
    });
  }

  scheduleRevalidation(sockets: Iterable<UserSocket>): void {
    for (const socket of sockets) this.pendingSockets.add(socket);
    if (!this.isRevalidating) void this.revalidatePendingSockets();
  }

  // One batch at a time, so that an older result never overwrites a newer one.
  private async revalidatePendingSockets(): Promise<void> {
    this.isRevalidating = true;
    // The iteration also visits sockets that are added while it runs.
    for (const { data } of this.pendingSockets) {
      const batch = [...this.pendingSockets].filter(
        (socket) => socket.data.companyId === data.companyId,
      );
      for (const socket of batch) this.pendingSockets.delete(socket);
      try {
        await this.revalidateSockets(data.companyId, batch);
      } catch (error) {
        this.logger.warn(`Socket revalidation failed: ${(error as Error).message}`);
        await sleep(RETRY_DELAY_MS, undefined, { ref: false });
        this.scheduleRevalidation(batch.filter((socket) => socket.connected));
      }
    }
    this.isRevalidating = false;
  }

  private async revalidateSockets(companyId: string, sockets: UserSocket[]): Promise<void> {
    const sessionIds = sockets.map((socket) => socket.data.sessionId);
    const identities = await this.database.runAsTenant(companyId, (tenant) =>
      this.repository.listValidIdentities(tenant, sessionIds),
    );
    const identitiesBySessionId = new Map(
      identities.map((identity) => [identity.sessionId, identity]),
    );

    for (const socket of sockets.filter(({ connected }) => connected)) {
      const identity = identitiesBySessionId.get(socket.data.sessionId);
      if (identity && serializeProfile(identity) === socket.data.profile) {
        await this.replaceRooms(socket, getMemberRooms(identity));
      } else {
        // The app then refetches its session, and reconnects if it is still signed in.
        socket.disconnect(true);
      }
    }
  }

  private async replaceRooms(socket: UserSocket, rooms: string[]): Promise<void> {
    const keptRooms = new Set([socket.id, ...rooms]);
    for (const room of [...socket.rooms]) {
      if (!keptRooms.has(room)) await socket.leave(room);
    }
    await socket.join(rooms);
  }
}
