import { Global, Module } from "@nestjs/common";
import { RealtimeGateway } from "./realtime.gateway.ts";
import { RealtimeService } from "./realtime.service.ts";
import { SocketAccessRepository } from "./socket-access.repository.ts";
import { SocketAccessService } from "./socket-access.service.ts";

@Global()
@Module({
  providers: [RealtimeGateway, RealtimeService, SocketAccessService, SocketAccessRepository],
  exports: [RealtimeService],
})
export class RealtimeModule {}
