import type { OpportunityDto } from "../src/opportunities/dto/opportunity.dto.ts";
import type { StageDto, StageFieldDto, StageToolDto } from "../src/stages/dto/stage.dto.ts";
import type { ApiClient } from "./api-client.ts";
import { createCustomer } from "./customer-fixtures.ts";
import type { TestCompanyOptions } from "./test-company.ts";
import type { TestServer } from "./test-server.ts";

export async function getStage(user: ApiClient, name: string): Promise<StageDto> {
  const stages: StageDto[] = (await user.get("/stages")).items;
  const stage = stages.find((candidate) => candidate.name === name);
  if (!stage) throw new Error(`No stage has the name "${name}"`);
  return stage;
}

export async function createStageField(
  manager: ApiClient,
  stageName: string,
  overrides: object = {},
): Promise<StageFieldDto> {
  const { id } = await getStage(manager, stageName);
  return manager.post(`/stages/${id}/fields`, {
    label: "Notes",
    type: "text",
    required: false,
    ...overrides,
  });
}

export async function createStageTool(
  manager: ApiClient,
  stageName: string,
  overrides: object = {},
): Promise<StageToolDto> {
  const { id } = await getStage(manager, stageName);
  return manager.post(`/stages/${id}/tools`, {
    title: "Qualifying checklist",
    kind: "checklist",
    checklistItems: ["Budget confirmed", "Decision maker met", "Competitors known"],
    ...overrides,
  });
}

export function createOpportunity(
  user: ApiClient,
  customerId: string,
  overrides: object = {},
): Promise<OpportunityDto> {
  return user.post("/opportunities", {
    customerId,
    title: "Showroom floors",
    amount: "10000.00",
    expectedClose: "2099-03-01",
    ...overrides,
  });
}

/** `content` holds the move's `answers`, `reason` or `lostReason`. */
export async function moveOpportunity(
  user: ApiClient,
  { id, updatedAt }: { id: string; updatedAt: string },
  stageName: string,
  content: object = {},
): Promise<OpportunityDto> {
  const stage = await getStage(user, stageName);
  return user.post(`/opportunities/${id}/move`, { stageId: stage.id, updatedAt, ...content });
}

/** A company in which `owner` has one customer with one opportunity of 10,000 in Lead. */
export async function createCompanyWithOpportunity(
  server: TestServer,
  options?: TestCompanyOptions,
) {
  const company = await server.createCompany(options);
  const customer = await createCustomer(company.owner);
  const opportunity = await createOpportunity(company.owner, customer.id);
  return { ...company, company, customer, opportunity, path: `/opportunities/${opportunity.id}` };
}
