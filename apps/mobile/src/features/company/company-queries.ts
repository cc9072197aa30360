import type { CompanyOptionsDto } from "@roundbook/backend/companies/dto/company-options.dto";
import type { CompanyDto, UpdateCompanyDto } from "@roundbook/backend/companies/dto/company.dto";
import type { CurrencyRateDto } from "@roundbook/backend/companies/dto/currency-rate.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import type { Option } from "@/components/controls/options";
import { REFERENCE_DATA } from "@/lib/api/query-client";
import { companyApi, type RateInput } from "@/lib/api/resources/company";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { useApiQuery } from "@/lib/api/use-api-query";
import { useSession } from "@/lib/session/account-context";

export const COMPANY_QUERY = {
  queryKey: ["company"],
  queryFn: companyApi.getCompany,
  ...REFERENCE_DATA,
};

export function useCompanyQuery(): UseQueryResult<CompanyDto> {
  return useApiQuery(COMPANY_QUERY);
}

/** The company's currency, then each one that has a rate. */
export function useCurrencyOptions(): Option[] {
  const { currency } = useSession().company;
  const rates = useCompanyQuery().data?.rates;
  return useMemo(() => {
    const codes = [currency, ...(rates ?? []).map((rate) => rate.currency)];
    return codes.map((code) => ({ value: code, label: code }));
  }, [currency, rates]);
}

/** Every time zone and currency that an administrator can choose. */
export function useCompanyOptionsQuery(): UseQueryResult<CompanyOptionsDto> {
  return useApiQuery({
    queryKey: ["company-options"],
    queryFn: companyApi.getOptions,
    staleTime: Infinity,
    meta: { ...REFERENCE_DATA.meta, isMemoryOnly: true },
  });
}

export function useUpdateCompanyMutation(): ApiMutation<CompanyDto, UpdateCompanyDto> {
  return useApiMutation(companyApi.updateCompany, [COMPANY_QUERY.queryKey]);
}

export function useSetRateMutation(): ApiMutation<CurrencyRateDto, RateInput> {
  return useApiMutation(companyApi.setRate, [COMPANY_QUERY.queryKey]);
}

export function useRemoveRateMutation(): ApiMutation<void, string> {
  return useApiMutation(companyApi.removeRate, [COMPANY_QUERY.queryKey]);
}
