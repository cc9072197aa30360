import { Module } from "@nestjs/common";
import { StageFieldsController } from "./stage-fields.controller.ts";
import { StageFieldsRepository } from "./stage-fields.repository.ts";
import { StageFieldsService } from "./stage-fields.service.ts";
import { StageToolsController } from "./stage-tools.controller.ts";
import { StageToolsRepository } from "./stage-tools.repository.ts";
import { StageToolsService } from "./stage-tools.service.ts";
import { StagesController } from "./stages.controller.ts";
import { StagesRepository } from "./stages.repository.ts";
import { StagesService } from "./stages.service.ts";

@Module({
  controllers: [StagesController, StageFieldsController, StageToolsController],
  providers: [
    StagesService,
    StagesRepository,
    StageFieldsService,
    StageFieldsRepository,
    StageToolsService,
    StageToolsRepository,
  ],
  exports: [StagesService],
})
export class StagesModule {}
