import type { ReactNode } from "react";
import { View } from "react-native";
import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { useCompanyOptionsQuery, useCompanyQuery } from "./company-queries";
import { CompanyDetailsCard } from "./CompanyDetailsCard";
import { RatesCard } from "./RatesCard";
import { TwoStepPolicyCard } from "./TwoStepPolicyCard";

export function CompanyScreen(): ReactNode {
  const { tw, isWide } = useTheme();
  const query = useCompanyQuery();
  // Started here so that the cards' lists load alongside the company, not after it.
  useCompanyOptionsQuery();
  const company = query.data;
  return (
    <Screen title="Company" backTo="/settings">
      {company ? (
        <Grid wideColumns={2}>
          <View style={tw.style(isWide ? "gap-4" : "gap-3")}>
            <CompanyDetailsCard company={company} />
            <TwoStepPolicyCard company={company} />
          </View>
          <RatesCard company={company} />
        </Grid>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
