import { Module } from "@nestjs/common";
import { PasswordsService } from "./passwords.service.ts";

@Module({ providers: [PasswordsService], exports: [PasswordsService] })
export class PasswordsModule {}
