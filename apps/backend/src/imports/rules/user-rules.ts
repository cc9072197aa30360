import { normalizeIdentifier } from "@roundbook/domain/accounts";
import { type Role, ROLE_LABELS } from "@roundbook/domain/roles";
import { USER_RULES } from "@roundbook/domain/users";
import type { UserDirectory } from "../lookups/user-directory.ts";
import type { UserRecord } from "../records/records.ts";
import { refuseRow } from "../values/row-error.ts";
import type { Row } from "../values/row.ts";
import { foldKeyword } from "../values/texts.ts";
import type { KindRules, RowTarget } from "./kind-rules.ts";

const ROLE_PATTERNS: [Role, RegExp][] = [
  ["sales", /^(sales ?(person|rep|representative)?|rep|(standard )?user)$/],
  ["manager", /^(sales )?manager$/],
  ["admin", /^(company |system )?admin(istrator)?$/],
];

/** In other CRMs a role is a job title, such as "CEO". An unknown one gets the least access. */
function readRole(row: Row, stored: UserRecord | undefined): Role {
  const text = row.getChoice("role") ?? "";
  const [role = stored?.role] =
    ROLE_PATTERNS.find(([, pattern]) => pattern.test(foldKeyword(text))) ?? [];
  if (!role && text) row.notes.add(`Role “${text}” is unknown: set to ${ROLE_LABELS.sales}`);
  return role ?? "sales";
}

function readActive(row: Row): boolean | undefined {
  const text = row.getChoice("active");
  if (!text) return undefined;
  if (/^(yes|y|true|1|active)$/.test(foldKeyword(text))) return true;
  if (/^(no|n|false|0|inactive|deactivated|disabled)$/.test(foldKeyword(text))) return false;
  return refuseRow(`Active “${text}” must be Yes or No`);
}

function readManagerId(
  row: Row,
  { id, stored }: RowTarget<UserRecord>,
  users: UserDirectory,
): string | null {
  const text = row.getChoice("manager");
  if (!text) return stored?.managerId ?? null;
  const manager =
    users.findUser(text) ?? refuseRow(`Manager “${text}” was not found, or reports to this user`);
  if (!stored || stored.managerId === manager.id) return manager.id;
  if (!manager.active) refuseRow(`Manager “${text}” is deactivated`);
  if (users.isInTeamOf(id, manager))
    refuseRow("Nobody can report to themselves or to someone in their own team");
  return manager.id;
}

export const USER_IMPORT_RULES: KindRules<UserRecord> = {
  noun: "user",
  signatures: {
    readRow: (row) => ({ key: normalizeIdentifier(row.getText("account") ?? ""), details: [] }),
    readRecord: ({ account }) => ({ key: account, details: [] }),
  },
  getLabel: ({ displayName }) => displayName,
  buildValues(row, target, { caller, users }) {
    const { id, stored } = target;
    const account = normalizeIdentifier(
      row.getText("account", USER_RULES.account) ?? refuseRow("Account is required"),
    );
    if (stored && stored.account !== account)
      refuseRow(`This ID belongs to the account ${stored.account}`);
    if (!stored && users.hasAccount(account))
      refuseRow(`Another row or ID already has the account ${account}`);

    const values = {
      account,
      displayName:
        row.getText("name", USER_RULES.displayName) ??
        stored?.displayName ??
        refuseRow("Name is required"),
      role: readRole(row, stored),
      managerId: readManagerId(row, target, users),
      active: readActive(row) ?? stored?.active ?? true,
    };
    // This also keeps an active administrator in the company.
    if (id === caller.userId && (values.role !== caller.role || !values.active)) {
      refuseRow("An import cannot change your own role or deactivate you");
    }
    if (!stored) row.notes.add("New users can sign in once you reset their password in Users");
    users.setUser({ id, ...values }, row.getSourceId("id"));
    return values;
  },
};
