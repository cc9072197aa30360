import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { hasRole, type Role } from "@roundbook/domain/roles";
import { from, lastValueFrom, type Observable } from "rxjs";
import { ApiError } from "../common/api-error.ts";
import { assertValidStructure } from "../common/input-structure.ts";
import { DatabaseService } from "../database/database.service.ts";
import { IdempotencyService } from "../idempotency/idempotency.service.ts";
import {
  type AuthenticatedRequest,
  HAS_OWN_TRANSACTIONS,
  IS_ALLOWED_DURING_SETUP,
  IS_PUBLIC,
  MINIMUM_ROLE,
} from "./access.decorators.ts";
import type { Caller } from "./caller.ts";
import { FailedAttemptError, returnFailedAttempt } from "./failed-attempt.ts";
import { assertSetupComplete } from "./setup-steps.ts";

/**
 * Closes every route unless it is @Public(). This is an interceptor, not a guard, because the
 * token lookup and the handler share one transaction.
 */
@Injectable()
export class AccessInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly database: DatabaseService,
    private readonly idempotency: IdempotencyService,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    if (this.getMetadata(context, IS_PUBLIC)) return next.handle();
    return from(this.handleAuthenticated(context, () => lastValueFrom(next.handle())));
  }

  private async handleAuthenticated(
    context: ExecutionContext,
    runHandler: () => Promise<unknown>,
  ): Promise<unknown> {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (!token) throw new ApiError("session_expired");
    const hasOwnTransactions = this.getMetadata<boolean>(context, HAS_OWN_TRANSACTIONS);

    const response = await this.database.runAsSession(token, async (caller) => {
      this.assertAllowed(context, caller);
      request.caller = caller;
      if (hasOwnTransactions) return undefined;
      const key = request.method === "GET" ? undefined : request.get("Idempotency-Key");
      // The body is serialized before validation, and deep nesting overflows JSON.stringify.
      if (key) assertValidStructure(request.body);
      const content = [request.method, request.originalUrl, request.body];
      return this.idempotency
        .runOnce(caller, { key, content }, runHandler)
        .catch(returnFailedAttempt);
    });
    if (response instanceof FailedAttemptError) throw response;
    return hasOwnTransactions ? runHandler() : response;
  }

  private assertAllowed(context: ExecutionContext, caller: Caller): void {
    if (!this.getMetadata(context, IS_ALLOWED_DURING_SETUP)) assertSetupComplete(caller);
    if (!hasRole(caller, this.getMetadata<Role>(context, MINIMUM_ROLE) ?? "sales")) {
      throw new ApiError("forbidden");
    }
  }

  private getMetadata<Value>(context: ExecutionContext, key: symbol): Value | undefined {
    return this.reflector.getAllAndOverride<Value>(key, [context.getHandler(), context.getClass()]);
  }
}
