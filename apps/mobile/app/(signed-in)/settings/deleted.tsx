export { DeletedRecordsScreen as default } from "@/features/deleted-records/DeletedRecordsScreen";
