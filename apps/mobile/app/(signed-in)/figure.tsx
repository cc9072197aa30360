export { FigureScreen as default } from "@/features/figures/FigureScreen";
