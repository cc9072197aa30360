export { TeamScreen as default } from "@/features/dashboard/TeamScreen";
