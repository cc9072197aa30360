export { EditCustomerScreen as default } from "@/features/customers/EditCustomerScreen";
