import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type { BriefingDto } from "@roundbook/backend/ownership/dto/briefing.dto";
import type {
  AssignCustomerDto,
  HandOverCustomerDto,
} from "@roundbook/backend/ownership/dto/change-owner.dto";
import type { HandoverDto } from "@roundbook/backend/ownership/dto/handover.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { ownershipApi } from "@/lib/api/resources/ownership";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { useApiQuery } from "@/lib/api/use-api-query";
import { useIsCustomerUnsent } from "../customers/customer-queries";

export function useBriefingQuery(customerId: string): UseQueryResult<BriefingDto> {
  return useApiQuery({
    queryKey: ["briefing", { customerId }],
    queryFn: () => ownershipApi.getBriefing(customerId),
    enabled: !useIsCustomerUnsent(customerId),
  });
}

export function useClaimMutation(): ApiMutation<CustomerDto, string> {
  return useApiMutation(ownershipApi.claimCustomer);
}

export function useAssignMutation(customerId: string): ApiMutation<CustomerDto, AssignCustomerDto> {
  return useApiMutation<CustomerDto, AssignCustomerDto>((body) =>
    ownershipApi.assignCustomer(customerId, body),
  );
}

export function useHandoverMutation(
  customerId: string,
): ApiMutation<CustomerDto, HandOverCustomerDto> {
  return useApiMutation((body) => ownershipApi.handOverCustomer(customerId, body));
}

export function useMarkHandoverReadMutation(): ApiMutation<HandoverDto, string> {
  return useApiMutation(ownershipApi.markHandoverRead);
}
