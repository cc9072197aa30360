import { Injectable } from "@nestjs/common";
import { MAX_GROUP_COUNT } from "@roundbook/domain/customers";
import type { TransferKind } from "@roundbook/domain/transfer";
import type { Caller } from "../../access/caller.ts";
import { CurrencyRatesService } from "../../companies/currency-rates.service.ts";
import { GroupsService } from "../../groups/groups.service.ts";
import { StagesService } from "../../stages/stages.service.ts";
import type { ImportInput } from "../import-input.ts";
import { MatchingRepository } from "../matching/matching.repository.ts";
import { RecordsRepository } from "../records/records.repository.ts";
import type { UserRecord } from "../records/records.ts";
import { GroupResolver } from "./group-resolver.ts";
import { OwnerResolver } from "./owner-resolver.ts";
import { StageResolver } from "./stage-resolver.ts";
import { UserDirectory } from "./user-directory.ts";

/** The company's short lists, against which a row's names are resolved. */
export type Lookups = {
  caller: Caller;
  users: UserDirectory;
  owners: OwnerResolver;
  stages: StageResolver;
  groups: GroupResolver;
  ratesByCurrency: Map<string, string>;
  /** "EUR" for a column called "Amount (EUR)". */
  amountHeaderUnit?: string;
};

@Injectable()
export class LookupsService {
  constructor(
    private readonly records: RecordsRepository,
    private readonly matching: MatchingRepository,
    private readonly stages: StagesService,
    private readonly groups: GroupsService,
    private readonly rates: CurrencyRatesService,
  ) {}

  /** Keeps the stages and rates that a write of `kind` can use from being removed until the commit. */
  async lockLookups(caller: Caller, kind: TransferKind): Promise<void> {
    if (kind !== "opportunities") return;
    await this.stages.lockStages(caller, "share");
    for (const { currency } of await this.rates.listRates(caller))
      await this.rates.requireRate(caller, currency);
  }

  /** Throws when the mapping chooses a stage or an owner that is not available. */
  async loadLookups(
    caller: Caller,
    { mapping = {}, file }: Partial<ImportInput> = {},
  ): Promise<Lookups> {
    const users = await this.loadDirectory(caller, file?.source);
    const groups = await this.groups.listGroups(caller, { limit: MAX_GROUP_COUNT });
    const rates = [
      { currency: caller.currency, rate: "1" },
      ...(await this.rates.listRates(caller)),
    ];
    const amountHeader = file?.columns.find(({ field }) => field === "amount")?.header;
    return {
      caller,
      users,
      owners: new OwnerResolver(caller, users, mapping),
      stages: new StageResolver(await this.stages.listStages(caller), mapping.stages),
      groups: new GroupResolver(groups.items),
      ratesByCurrency: new Map(rates.map(({ currency, rate }) => [currency, rate])),
      amountHeaderUnit: amountHeader?.match(/(?<=[([ _])(\p{Sc}|[A-Za-z]{3})(?=[)\]]?$)/u)?.[0],
    };
  }

  private async loadDirectory(caller: Caller, source = ""): Promise<UserDirectory> {
    const sourceIdsByUserId = new Map<string, string>();
    for await (const links of this.matching.streamLinks(caller, { kind: "users", source })) {
      for (const { recordId, sourceId } of links) sourceIdsByUserId.set(recordId, sourceId);
    }
    const directory = new UserDirectory();
    for await (const users of this.records.streamRecords<UserRecord>(caller, "users")) {
      for (const user of users) directory.setUser(user, sourceIdsByUserId.get(user.id));
    }
    return directory;
  }
}
