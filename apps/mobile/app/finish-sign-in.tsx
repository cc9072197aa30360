export { FinishSignInScreen as default } from "@/features/sign-in/FinishSignInScreen";
