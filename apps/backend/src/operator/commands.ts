import { SUBSCRIPTION_STATUSES } from "@roundbook/domain/accounts";
import { validateNewPassword } from "@roundbook/domain/users";
import { defineCommand, readInputLine } from "./command-line.ts";

const CODE_OPTION = { placeholder: "CODE" };

async function readPassword(): Promise<string> {
  const password = await readInputLine("Password for the administrator:", { isSecret: true });
  const message = validateNewPassword("The password on standard input", password);
  if (message) throw new Error(message);
  return password;
}

export const COMMANDS = [
  defineCommand({
    name: "create-company",
    options: {
      code: CODE_OPTION,
      name: { placeholder: "NAME" },
      admin: { placeholder: "ACCOUNT" },
      currency: { default: "USD" },
      "time-zone": { default: "UTC" },
    },
    async run(operator, { code, name, admin, currency, "time-zone": timeZone }) {
      await operator.createCompany({ code, name, currency, timeZone }, admin, await readPassword());
      return `Created company ${code} with administrator ${admin}`;
    },
  }),

  defineCommand({
    name: "set-subscription",
    options: { code: CODE_OPTION, status: { placeholder: SUBSCRIPTION_STATUSES.join("|") } },
    async run(operator, options) {
      const status = SUBSCRIPTION_STATUSES.find((candidate) => candidate === options.status);
      if (!status) {
        throw new Error(
          `--status must be one of ${SUBSCRIPTION_STATUSES.join(", ")}, got "${options.status}"`,
        );
      }
      await operator.setSubscription(options.code, status);
      return `The subscription of ${options.code} is ${status}`;
    },
  }),

  defineCommand({
    name: "list-companies",
    options: {},
    async run(operator) {
      const rows = (await operator.listCompanies()).map((company) => [
        company.code,
        company.subscriptionStatus,
        company.userCount,
        company.customerCount,
        company.adminAccounts.join(","),
        company.id,
        company.name,
      ]);
      const header = ["code", "status", "users", "customers", "admins", "id", "name"];
      // A company chooses its own name, which must not add rows or control the operator's terminal.
      const formatCell = (cell: unknown): string => String(cell).replace(/\p{Cc}/gu, " ");
      return [header, ...rows].map((row) => row.map(formatCell).join("\t")).join("\n");
    },
  }),

  defineCommand({
    name: "reset-admin",
    options: { code: CODE_OPTION, admin: { placeholder: "ACCOUNT" } },
    async run(operator, { code, admin }) {
      await operator.resetAdministrator(code, admin, await readPassword());
      return `${admin} can sign in with this password, and must then choose a new one`;
    },
  }),

  defineCommand({
    name: "export-company",
    options: { code: CODE_OPTION, output: { placeholder: "NEW_DIRECTORY" } },
    async run(operator, { code, output }) {
      await operator.exportCompany(code, output);
      return `Exported company ${code} to ${output}`;
    },
  }),

  defineCommand({
    name: "erase-company",
    options: { code: CODE_OPTION },
    async run(operator, { code }) {
      const confirmation = await readInputLine(
        `This cannot be undone. To erase every record of ${code}, type its code:`,
      );
      if (confirmation.trim() !== code) {
        throw new Error(`Nothing was erased: expected "${code}" on standard input`);
      }
      await operator.eraseCompany(code);
      return `Erased company ${code}`;
    },
  }),
];
