import { Injectable } from "@nestjs/common";
import type { SocketEvent, SocketPayloads } from "@roundbook/domain/socket-events";
import type { Tenant } from "../access/caller.ts";
import { RealtimeGateway } from "./realtime.gateway.ts";
import { type Audience, getAudienceRooms } from "./rooms.ts";

@Injectable()
export class RealtimeService {
  constructor(private readonly gateway: RealtimeGateway) {}

  emitAfterCommit<Event extends SocketEvent>(
    tenant: Tenant,
    event: Event,
    payload: SocketPayloads[Event],
    audience: Audience,
  ): void {
    const rooms = getAudienceRooms(tenant.companyId, audience);
    // socket.io treats an empty room list as "every socket of every company".
    if (rooms.length === 0) return;
    tenant.db.onCommit(() => this.gateway.server?.to(rooms).emit(event, payload));
  }
}
