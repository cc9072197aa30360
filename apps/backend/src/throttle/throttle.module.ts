import { Module } from "@nestjs/common";
import { ThrottleRepository } from "./throttle.repository.ts";
import { ThrottleService } from "./throttle.service.ts";

@Module({ providers: [ThrottleService, ThrottleRepository], exports: [ThrottleService] })
export class ThrottleModule {}
