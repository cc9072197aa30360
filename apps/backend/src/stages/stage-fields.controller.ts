import { Body, Controller, Delete, HttpCode, Patch, Post, Put } from "@nestjs/common";
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import {
  CreateStageFieldDto,
  ReorderStageFieldsDto,
  UpdateStageFieldDto,
} from "./dto/save-stage-field.dto.ts";
import { StageDto, StageFieldDto } from "./dto/stage.dto.ts";
import { StageFieldsService } from "./stage-fields.service.ts";

@Controller("stages/:id/fields")
@MinimumRole("manager")
export class StageFieldsController {
  constructor(private readonly fields: StageFieldsService) {}

  @Post()
  @ApiCreatedResponse({ type: StageFieldDto })
  createField(
    @CurrentCaller() caller: Caller,
    @IdParam() stageId: string,
    @Body() body: CreateStageFieldDto,
  ): Promise<StageFieldDto> {
    return this.fields.createField(caller, stageId, body);
  }

  @Put("order")
  @ApiOkResponse({ type: StageDto })
  reorderFields(
    @CurrentCaller() caller: Caller,
    @IdParam() stageId: string,
    @Body() body: ReorderStageFieldsDto,
  ): Promise<StageDto> {
    return this.fields.reorderFields(caller, stageId, body.fieldIds);
  }

  @Patch(":fieldId")
  @ApiOkResponse({ type: StageFieldDto })
  updateField(
    @CurrentCaller() caller: Caller,
    @IdParam() stageId: string,
    @IdParam("fieldId") fieldId: string,
    @Body() body: UpdateStageFieldDto,
  ): Promise<StageFieldDto> {
    return this.fields.updateField(caller, stageId, fieldId, body);
  }

  @Delete(":fieldId")
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteField(
    @CurrentCaller() caller: Caller,
    @IdParam() stageId: string,
    @IdParam("fieldId") fieldId: string,
  ): Promise<void> {
    return this.fields.deleteField(caller, stageId, fieldId);
  }
}
