import { type OnGatewayInit, WebSocketGateway, WebSocketServer } from "@nestjs/websockets";
import type { Server, Socket } from "socket.io";
import { ApiError } from "../common/api-error.ts";
import { DatabaseService } from "../database/database.service.ts";
import { getMemberRooms } from "./rooms.ts";

@WebSocketGateway({ serveClient: false })
export class RealtimeGateway implements OnGatewayInit<Server> {
  /** Absent in a process that serves no HTTP, such as the operator command. */
  @WebSocketServer()
  server?: Server;

  constructor(private readonly database: DatabaseService) {}

  afterInit(server: Server): void {
    server.use((socket, next) => {
      this.authenticateSocket(socket).then(
        () => next(),
        // The client reads the error code from the message of its connect_error event.
        (error: unknown) => next(new Error(error instanceof ApiError ? error.code : "unavailable")),
      );
    });
  }

  private async authenticateSocket(socket: Socket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    if (typeof token !== "string") throw new ApiError("session_expired");
    await this.database.runAsSession(token, async (caller) => {
      if (caller.mustChangePassword) throw new ApiError("password_change_required");
      await socket.join(getMemberRooms(caller));
    });
  }
}
