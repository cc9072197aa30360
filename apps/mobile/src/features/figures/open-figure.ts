import type { FigureQueryDto } from "@roundbook/backend/figures/dto/figure-query.dto";
import type { FigureName } from "@roundbook/domain/figures";
import { router } from "expo-router";

/** Opens the rows behind a figure. */
export function openFigure(figure: FigureName, filters: Omit<FigureQueryDto, "figure"> = {}): void {
  router.push({ pathname: "/figure", params: { figure, ...filters } });
}
