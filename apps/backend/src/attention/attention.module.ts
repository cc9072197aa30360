import { Module } from "@nestjs/common";
import { AttentionController } from "./attention.controller.ts";
import { AttentionRepository } from "./attention.repository.ts";
import { AttentionService } from "./attention.service.ts";

@Module({ controllers: [AttentionController], providers: [AttentionService, AttentionRepository] })
export class AttentionModule {}
