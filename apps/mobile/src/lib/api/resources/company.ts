import type { CompanyOptionsDto } from "@roundbook/backend/companies/dto/company-options.dto";
import type { CompanyDto, UpdateCompanyDto } from "@roundbook/backend/companies/dto/company.dto";
import type {
  CurrencyRateDto,
  SetCurrencyRateDto,
} from "@roundbook/backend/companies/dto/currency-rate.dto";
import { api } from "../client";

export type RateInput = SetCurrencyRateDto & { currency: string };

export const companyApi = {
  getCompany: (): Promise<CompanyDto> => api.get("/company"),
  getOptions: (): Promise<CompanyOptionsDto> => api.get("/company/options"),
  updateCompany: (changes: UpdateCompanyDto): Promise<CompanyDto> => api.patch("/company", changes),
  setRate: ({ currency, ...body }: RateInput): Promise<CurrencyRateDto> =>
    api.put(`/company/rates/${currency}`, body),
  removeRate: (currency: string): Promise<void> => api.delete(`/company/rates/${currency}`),
};
