export { OpportunitySearchScreen as default } from "@/features/opportunities/OpportunitySearchScreen";
