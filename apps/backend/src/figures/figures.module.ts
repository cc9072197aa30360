import { Module } from "@nestjs/common";
import { DashboardService } from "./dashboard.service.ts";
import { FigureRowsRepository } from "./figure-rows.repository.ts";
import { FigureRowsService } from "./figure-rows.service.ts";
import { FiguresController } from "./figures.controller.ts";
import { FiguresRepository } from "./figures.repository.ts";
import { HomeService } from "./home.service.ts";

@Module({
  controllers: [FiguresController],
  providers: [
    HomeService,
    DashboardService,
    FigureRowsService,
    FiguresRepository,
    FigureRowsRepository,
  ],
})
export class FiguresModule {}
