import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from "@nestjs/common";
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { ContactsService } from "./contacts.service.ts";
import { ContactDto, ContactPageDto } from "./dto/contact.dto.ts";
import { CreateContactDto, UpdateContactDto } from "./dto/save-contact.dto.ts";

@Controller()
export class ContactsController {
  constructor(private readonly contacts: ContactsService) {}

  @Get("customers/:id/contacts")
  @ApiOkResponse({ type: ContactPageDto })
  listContacts(
    @CurrentCaller() caller: Caller,
    @IdParam() customerId: string,
    @Query() query: PageQueryDto,
  ): Promise<ContactPageDto> {
    return this.contacts.listContacts(caller, customerId, query);
  }

  @Post("customers/:id/contacts")
  @ApiCreatedResponse({ type: ContactDto })
  createContact(
    @CurrentCaller() caller: Caller,
    @IdParam() customerId: string,
    @Body() body: CreateContactDto,
  ): Promise<ContactDto> {
    return this.contacts.createContact(caller, customerId, body);
  }

  @Get("contacts/:id")
  @ApiOkResponse({ type: ContactDto })
  getContact(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<ContactDto> {
    return this.contacts.getContact(caller, id);
  }

  @Patch("contacts/:id")
  @ApiOkResponse({ type: ContactDto })
  updateContact(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: UpdateContactDto,
  ): Promise<ContactDto> {
    return this.contacts.updateContact(caller, id, body);
  }

  @Delete("contacts/:id")
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteContact(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.contacts.deleteContact(caller, id);
  }
}
