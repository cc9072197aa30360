import { type DynamicModule, Module } from "@nestjs/common";
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from "@nestjs/core";
import { AccessInterceptor } from "./access/access.interceptor.ts";
import { ApiErrorFilter } from "./common/api-error.filter.ts";
import { Clock } from "./common/clock.ts";
import { InputValidationPipe } from "./common/input-validation.pipe.ts";
import { DatabaseService } from "./database/database.service.ts";
import { IdempotencyRepository } from "./idempotency/idempotency.repository.ts";
import { IdempotencyService } from "./idempotency/idempotency.service.ts";
import { Settings } from "./settings.ts";

/** What every request passes through, and the services that every area may inject. */
@Module({})
export class CoreModule {
  static register(settings: Settings, clock: Clock): DynamicModule {
    return {
      module: CoreModule,
      global: true,
      providers: [
        { provide: Settings, useValue: settings },
        { provide: Clock, useValue: clock },
        { provide: APP_INTERCEPTOR, useClass: AccessInterceptor },
        { provide: APP_PIPE, useValue: new InputValidationPipe() },
        { provide: APP_FILTER, useClass: ApiErrorFilter },
        DatabaseService,
        IdempotencyService,
        IdempotencyRepository,
      ],
      exports: [Settings, Clock, DatabaseService, IdempotencyService],
    };
  }
}
