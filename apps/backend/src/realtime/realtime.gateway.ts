import { Logger, type OnApplicationBootstrap, type OnModuleDestroy } from "@nestjs/common";
import { Interval } from "@nestjs/schedule";
import { type OnGatewayInit, WebSocketGateway, WebSocketServer } from "@nestjs/websockets";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Server } from "socket.io";
import { ApiError } from "../common/api-error.ts";
import { DatabaseService } from "../database/database.service.ts";
import { listenOnChannel } from "./channel-listener.ts";
import { SocketAccessService, type UserSocket } from "./socket-access.service.ts";

// One LISTEN connection each for the adapter and for access changes, and one that publishes.
const NOTIFICATION_POOL_SIZE = 3;
const EXPIRY_CHECK_INTERVAL_MS = 60_000;
// A client sends nothing but its token.
const MAX_MESSAGE_BYTES = 4096;

@WebSocketGateway({ serveClient: false, maxHttpBufferSize: MAX_MESSAGE_BYTES })
export class RealtimeGateway
  implements OnGatewayInit<Server>, OnApplicationBootstrap, OnModuleDestroy
{
  /** Absent in a process that serves no HTTP, such as the operator command. */
  @WebSocketServer()
  server?: Server;

  private readonly logger = new Logger(RealtimeGateway.name);
  private readonly listenerController = new AbortController();
  private listenerStart?: Promise<void>;

  constructor(
    private readonly database: DatabaseService,
    private readonly access: SocketAccessService,
  ) {}

  afterInit(server: Server): void {
    const pool = this.database.createNotificationPool(NOTIFICATION_POOL_SIZE);
    const errorHandler = (error: Error): void =>
      this.logger.warn(`Socket adapter: ${error.message}`);
    server.adapter(createAdapter(pool, { errorHandler }));

    server.use((socket, next) => {
      this.access.authenticateSocket(socket).then(
        () => next(),
        // The client reads the error code from the message of its connect_error event.
        (error: unknown) => next(new Error(error instanceof ApiError ? error.code : "unavailable")),
      );
    });
    // A change that commits during the handshake is announced before the socket is listed.
    server.on("connection", (socket) => this.access.scheduleRevalidation([socket]));

    this.listenerStart = new Promise((resolve) => {
      void listenOnChannel(pool, {
        channel: "access_changed",
        signal: this.listenerController.signal,
        onNotification: (companyId) => this.revalidateCompanySockets(companyId),
        onListening: () => {
          this.revalidateAllSockets();
          resolve();
        },
      });
    });
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.listenerStart;
  }

  onModuleDestroy(): void {
    this.listenerController.abort();
  }

  /** Also runs on a timer, because a session expires without any write to the database. */
  @Interval(EXPIRY_CHECK_INTERVAL_MS)
  revalidateAllSockets(): void {
    this.access.scheduleRevalidation(this.listLocalSockets());
  }

  private revalidateCompanySockets(companyId: string): void {
    this.access.scheduleRevalidation(
      this.listLocalSockets().filter(({ data }) => data.companyId === companyId),
    );
  }

  private listLocalSockets(): UserSocket[] {
    return [...(this.server?.sockets.sockets.values() ?? [])];
  }
}
