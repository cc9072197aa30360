import { Body, Controller, Get, Patch } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { CompanySettingsService } from "./company-settings.service.ts";
import { CompanyOptionsDto } from "./dto/company-options.dto.ts";
import { CompanyDto, UpdateCompanyDto } from "./dto/company.dto.ts";

@Controller("company")
export class CompanySettingsController {
  constructor(private readonly settings: CompanySettingsService) {}

  @Get()
  @ApiOkResponse({ type: CompanyDto })
  getCompany(@CurrentCaller() caller: Caller): Promise<CompanyDto> {
    return this.settings.getCompany(caller);
  }

  @Get("options")
  @MinimumRole("admin")
  @ApiOkResponse({ type: CompanyOptionsDto })
  getOptions(@CurrentCaller() caller: Caller): Promise<CompanyOptionsDto> {
    return this.settings.getOptions(caller);
  }

  @Patch()
  @MinimumRole("admin")
  @ApiOkResponse({ type: CompanyDto })
  updateCompany(
    @CurrentCaller() caller: Caller,
    @Body() body: UpdateCompanyDto,
  ): Promise<CompanyDto> {
    return this.settings.updateCompany(caller, body);
  }
}
