import { Module } from "@nestjs/common";
import { BookScopeRepository } from "./book-scope.repository.ts";
import { BookRepository } from "./book.repository.ts";
import { RecordAccessRepository } from "./record-access.repository.ts";
import { SyncController } from "./sync.controller.ts";
import { SyncService } from "./sync.service.ts";

@Module({
  controllers: [SyncController],
  providers: [SyncService, BookScopeRepository, BookRepository, RecordAccessRepository],
})
export class SyncModule {}
