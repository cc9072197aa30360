export { LeaverScreen as default } from "@/features/leavers/LeaverScreen";
