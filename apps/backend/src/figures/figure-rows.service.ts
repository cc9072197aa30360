import { Injectable } from "@nestjs/common";
import { getZonedDate } from "@roundbook/domain/dates";
import { FIGURES } from "@roundbook/domain/figures";
import type { Caller } from "../access/caller.ts";
import { InvalidFieldsError } from "../common/api-error.ts";
import { DateType, IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import type { FigureQueryDto, FigureRowsQueryDto } from "./dto/figure-query.dto.ts";
import type { FigureRowPageDto, FigureSummaryDto } from "./dto/figure.dto.ts";
import { resolveFilter } from "./figure-filter.ts";
import { ROW_KINDS } from "./figure-row-sql.ts";
import { FigureRowsRepository } from "./figure-rows.repository.ts";

const EMPTY_DESCRIPTION = {
  text: null,
  opportunityId: null,
  customerId: null,
  customerName: null,
  stageName: null,
  amount: null,
  currency: null,
  lostReason: null,
};

function assertFiltersApply({ figure, stageId, reason }: FigureQueryDto): void {
  if (stageId && !ROW_KINDS[figure].hasStage) {
    throw new InvalidFieldsError({ stageId: "This figure is not divided by stage" });
  }
  if (reason !== undefined && figure !== "lostOpportunities") {
    throw new InvalidFieldsError({ reason: "Only lost opportunities have a reason" });
  }
}

@Injectable()
export class FigureRowsService {
  constructor(private readonly repository: FigureRowsRepository) {}

  async getSummary(caller: Caller, query: FigureQueryDto): Promise<FigureSummaryDto> {
    const filter = resolveFilter(caller, query);
    assertFiltersApply(query);
    const totals = await this.repository.getTotals(caller, filter, query);
    return {
      ...filter.range,
      ...(await this.repository.getFilterNames(caller, query)),
      definition: FIGURES[query.figure].definition,
      count: totals.getCount(),
      total: totals.getSum(),
      mean: totals.getMean(),
    };
  }

  async listRows(caller: Caller, query: FigureRowsQueryDto): Promise<FigureRowPageDto> {
    const filter = resolveFilter(caller, query);
    assertFiltersApply(query);
    const isDatedByDay = ROW_KINDS[query.figure].datedBy === "day";
    const pageRequest = parsePageRequest(query, [isDatedByDay ? DateType : TimestampType, IdType]);
    const rows = await this.repository.listRows(caller, filter, query, pageRequest);
    const { items, nextCursor } = buildPage(rows, pageRequest, (row) => [row.datedAt, row.id]);
    return {
      nextCursor,
      items: items.map(({ datedAt, ...row }) => {
        const date = isDatedByDay ? datedAt : getZonedDate(new Date(datedAt), caller.timeZone);
        // One person's targets share an id, so the date is part of the row's key.
        return { ...EMPTY_DESCRIPTION, ...row, id: `${row.id}:${date}`, date };
      }),
    };
  }
}
