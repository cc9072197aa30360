import { Module } from "@nestjs/common";
import { SessionsRepository } from "./sessions.repository.ts";
import { SessionsService } from "./sessions.service.ts";

@Module({ providers: [SessionsService, SessionsRepository], exports: [SessionsService] })
export class SessionsModule {}
