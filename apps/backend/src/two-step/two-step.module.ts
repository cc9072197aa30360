import { Module } from "@nestjs/common";
import { ThrottleModule } from "../throttle/throttle.module.ts";
import { TwoStepRepository } from "./two-step.repository.ts";
import { TwoStepService } from "./two-step.service.ts";

@Module({
  imports: [ThrottleModule],
  providers: [TwoStepService, TwoStepRepository],
  exports: [TwoStepService],
})
export class TwoStepModule {}
