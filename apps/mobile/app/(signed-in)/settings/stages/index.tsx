export { StagesScreen as default } from "@/features/stages/StagesScreen";
