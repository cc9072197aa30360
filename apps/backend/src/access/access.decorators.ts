import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from "@nestjs/common";
import { ApiSecurity } from "@nestjs/swagger";
import type { Role } from "@roundbook/domain/roles";
import type { Request } from "express";
import type { Caller } from "./caller.ts";

export type AuthenticatedRequest = Request & { caller?: Caller };

export const IS_PUBLIC = Symbol("isPublic");
export const MINIMUM_ROLE = Symbol("minimumRole");
export const IS_ALLOWED_DURING_SETUP = Symbol("isAllowedDuringSetup");
export const HAS_OWN_TRANSACTIONS = Symbol("hasOwnTransactions");

/** The route needs no token and gets no caller. */
export const Public = (): MethodDecorator =>
  applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));

export const MinimumRole = (role: Role): MethodDecorator & ClassDecorator =>
  SetMetadata(MINIMUM_ROLE, role);

/** The route stays open to a user who has yet to finish a required sign-in step. */
export const AllowedDuringSetup = (): MethodDecorator => SetMetadata(IS_ALLOWED_DURING_SETUP, true);

/**
 * The route is authenticated but holds no connection while it runs, as an upload must not. It takes
 * `@CurrentIdentity()`, calls DatabaseService.runAsUser itself, and handles Idempotency-Key itself.
 */
export const OwnTransactions = (): MethodDecorator => SetMetadata(HAS_OWN_TRANSACTIONS, true);

export const CurrentCaller = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().caller,
);

export const CurrentIdentity = CurrentCaller;
