import type { StageDto } from "../../apps/backend/src/stages/dto/stage.dto.ts";
import { getMonthStart } from "@roundbook/domain/dates";
import { type DemoTimeline, getDemoDate } from "./demo-timeline.ts";
import { ADMIN, SALES_ACCOUNTS } from "./test-logins.ts";

type StageSetup = { quietDays?: number; fields: object[]; tools: object[] };

const STAGE_SETUPS: Record<string, StageSetup> = {
  Lead: {
    quietDays: 45,
    fields: [],
    tools: [
      { title: "First-call guide", kind: "document", url: "https://example.com/first-call.pdf" },
    ],
  },
  Qualified: {
    quietDays: 30,
    fields: [
      { label: "Budget", type: "number", required: true },
      { label: "Decision maker", type: "text", required: false },
    ],
    tools: [
      {
        title: "Qualifying checklist",
        kind: "checklist",
        checklistItems: ["Budget confirmed", "Decision maker met", "Competitors known"],
      },
      { title: "Product catalogue", kind: "document", url: "https://example.com/catalogue.pdf" },
    ],
  },
  Proposal: {
    quietDays: 21,
    fields: [
      { label: "Quoted amount", type: "number", required: true },
      { label: "Proposal sent on", type: "date", required: true },
      {
        label: "Main competitor",
        type: "choice",
        required: false,
        options: ["None known", "Stonehouse", "TileDirect"],
      },
      { label: "Samples delivered", type: "checkbox", required: false },
    ],
    tools: [{ title: "Proposal template", kind: "link", url: "https://example.com/proposal" }],
  },
  Negotiation: {
    quietDays: 14,
    fields: [{ label: "Open points", type: "text", required: true }],
    tools: [
      {
        title: "Closing checklist",
        kind: "checklist",
        checklistItems: ["Discount approved", "Delivery dates agreed", "Credit check passed"],
      },
      { title: "Contract template", kind: "link", url: "https://example.com/contract" },
    ],
  },
  Won: { fields: [{ label: "Order number", type: "text", required: false }], tools: [] },
};

/** Configures rates, targets, stage forms and tools, and returns the stages. */
export async function configureDemoCompany(timeline: DemoTimeline): Promise<StageDto[]> {
  const admin = timeline.getUser(ADMIN.account);
  await admin.put("/company/rates/EUR", { rate: "1.1" });
  await admin.put("/company/rates/CAD", { rate: "0.74" });

  for (let monthOffset = -5; monthOffset <= 2; monthOffset += 1) {
    const month = getMonthStart(getDemoDate(0), monthOffset).slice(0, 7);
    for (const account of SALES_ACCOUNTS) {
      await admin.put("/targets", {
        month,
        userId: timeline.getUser(account).id,
        wonValue: "100000",
        visits: 20,
        updatedAt: null,
      });
    }
  }

  for (const stage of (await admin.getAllItems("/stages")) as StageDto[]) {
    const { quietDays, fields = [], tools = [] } = STAGE_SETUPS[stage.name] ?? {};
    if (quietDays)
      await admin.patch(`/stages/${stage.id}`, { quietDays, updatedAt: stage.updatedAt });
    for (const field of fields) await admin.post(`/stages/${stage.id}/fields`, field);
    for (const tool of tools) await admin.post(`/stages/${stage.id}/tools`, tool);
  }
  return admin.getAllItems("/stages");
}
