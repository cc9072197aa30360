import type { SessionDto } from "@roundbook/backend/auth/dto/session.dto";
import type { IsoDate } from "@roundbook/domain/dates";
import { hasRole, type Role } from "@roundbook/domain/roles";
import { createContext, use } from "react";
import { useZonedToday } from "../use-zoned-today";
import type { Account } from "./account";

export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount was called outside AccountContext");
  return account;
}

export function useSession(): SessionDto {
  return useAccount().session;
}

export function useHasRole(minimumRole: Role): boolean {
  return hasRole(useSession().user, minimumRole);
}

/** Today in the company's time zone, which governs every figure and due date. */
export function useCompanyToday(): IsoDate {
  return useZonedToday(useSession().company.timeZone);
}
