import type { Role } from "@roundbook/domain/roles";

export const DEMO_PASSWORD = "roundbook-demo";

export const DEMO_COMPANY = { code: "harbour-supply", name: "Harbour Supply" };
export const EMPTY_COMPANY = { code: "fresh-start", name: "Fresh Start Trading" };
export const SUSPENDED_COMPANY = { code: "lapsed-ltd", name: "Lapsed Ltd" };

export type DemoPerson = {
  account: string;
  displayName: string;
  role: Role;
  managerAccount?: string;
};

export const ADMIN = { account: "a.lindqvist", displayName: "Astrid Lindqvist" };
export const LEAVER_ACCOUNT = "d.moreau";

/** Managers come before the people that they lead. */
export const DEMO_PEOPLE: DemoPerson[] = [
  { account: "p.nair", displayName: "Priya Nair", role: "manager" },
  { account: "s.whitaker", displayName: "Sam Whitaker", role: "manager" },
  { account: "m.okafor", displayName: "Mara Okafor", role: "sales", managerAccount: "p.nair" },
  { account: "t.reyes", displayName: "Tomás Reyes", role: "sales", managerAccount: "p.nair" },
  { account: "l.wen", displayName: "Li Wen", role: "sales", managerAccount: "p.nair" },
  { account: "j.berg", displayName: "Jonas Berg", role: "sales", managerAccount: "s.whitaker" },
  { account: "n.haddad", displayName: "Nadia Haddad", role: "sales", managerAccount: "s.whitaker" },
  {
    account: LEAVER_ACCOUNT,
    displayName: "Denis Moreau",
    role: "sales",
    managerAccount: "s.whitaker",
  },
];

export const SALES_ACCOUNTS = ["m.okafor", "t.reyes", "l.wen", "j.berg", "n.haddad"];

export function formatTestLogins(): string {
  const rows = [
    ["Company code", "Account", "Who"],
    [DEMO_COMPANY.code, "m.okafor", "Salesperson"],
    [DEMO_COMPANY.code, "t.reyes", "Salesperson in the same team"],
    [DEMO_COMPANY.code, "p.nair", "Their manager"],
    [DEMO_COMPANY.code, "s.whitaker", "Manager of the other team"],
    [DEMO_COMPANY.code, ADMIN.account, "Administrator"],
    [DEMO_COMPANY.code, LEAVER_ACCOUNT, "Disabled account"],
    [EMPTY_COMPANY.code, ADMIN.account, "Administrator of an empty company"],
    [SUSPENDED_COMPANY.code, ADMIN.account, "Suspended subscription"],
  ];
  const table = rows.map((cells) =>
    cells
      .map((cell) => cell.padEnd(16))
      .join("")
      .trimEnd(),
  );
  return [`Test logins, all with the password ${DEMO_PASSWORD}`, ...table].join("\n");
}
