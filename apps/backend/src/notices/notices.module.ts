import { Module } from "@nestjs/common";
import { UsersModule } from "../users/users.module.ts";
import { NoticesController } from "./notices.controller.ts";
import { NoticesRepository } from "./notices.repository.ts";
import { NoticesService } from "./notices.service.ts";
import { PushTokenController } from "./push-token.controller.ts";

@Module({
  imports: [UsersModule],
  controllers: [NoticesController, PushTokenController],
  providers: [NoticesService, NoticesRepository],
  exports: [NoticesService],
})
export class NoticesModule {}
