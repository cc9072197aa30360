import { Module } from "@nestjs/common";
import { StagesRepository } from "./stages.repository.ts";
import { StagesService } from "./stages.service.ts";

@Module({ providers: [StagesService, StagesRepository], exports: [StagesService] })
export class StagesModule {}
