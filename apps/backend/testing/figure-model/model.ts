import type { TestCompany, TestUser } from "../test-company.ts";

export type ModelStage = { id: string; kind: string; percent: number };

export type ModelMove = {
  stageId: string;
  time: Date;
  isStageRemoval: boolean;
  /** The open stages that came before `stageId` when the move was made. */
  passedStageIds: string[];
};

export type ModelCustomer = { id: string; owner: TestUser; isDeleted: boolean };

export type ModelOpportunity = {
  id: string;
  customer: ModelCustomer;
  ownerId: string;
  amount: string;
  currency: string;
  expectedClose: string;
  stage: ModelStage;
  moves: ModelMove[];
  closing?: { time: Date; rate: string; lostReason: string };
};

export type ModelVisit = {
  id: string;
  customer: ModelCustomer;
  author: TestUser;
  time: Date;
  hasLog: boolean;
};

export type ModelFollowUp = { id: string; customer: ModelCustomer; owner: TestUser; dueOn: string };

export type ModelTarget = {
  userId: string;
  month: string;
  wonValue: string;
  visits: number;
  updatedAt: string;
};

/** What a company did, recorded independently of the database. */
export type Model = {
  company: TestCompany;
  now: Date;
  timeZone: string;
  weekStart: number;
  ratesByCurrency: Record<string, string>;
  stages: ModelStage[];
  customers: ModelCustomer[];
  opportunities: ModelOpportunity[];
  visits: ModelVisit[];
  followUps: ModelFollowUp[];
  targets: ModelTarget[];
};
