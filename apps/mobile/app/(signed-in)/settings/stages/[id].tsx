export { StageScreen as default } from "@/features/stages/StageScreen";
