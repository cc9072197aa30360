export { NewUserScreen as default } from "@/features/users/NewUserScreen";
