import type { CompanyDto } from "@roundbook/backend/companies/dto/company.dto";
import CoinsIcon from "lucide-react-native/icons/coins";
import PlusIcon from "lucide-react-native/icons/plus";
import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Avatar } from "@/components/display/Avatar";
import { Card } from "@/components/display/Card";
import { ListRow } from "@/components/display/ListRow";
import { runAfterConfirmation } from "@/components/overlays/feedback";
import { EmptyState } from "@/components/states/EmptyState";
import { formatDate } from "@/lib/format/dates";
import { formatNumber } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { useCompanyOptionsQuery, useRemoveRateMutation } from "./company-queries";
import { RateSheet } from "./RateSheet";

export function RatesCard({ company }: { company: CompanyDto }): ReactNode {
  const currencies = useCompanyOptionsQuery().data?.currencies;
  const removeRate = useRemoveRateMutation();
  const [sheetCurrency, setSheetCurrency] = useState<string>();

  const confirmRemoval = (currency: string): Promise<void> =>
    runAfterConfirmation(
      {
        title: `Remove ${currency}?`,
        message: `Nobody can then open an opportunity in ${currency}. Closed ones keep their value.`,
        confirmLabel: "Remove",
        isDestructive: true,
      },
      () => removeRate.mutateAsync(currency),
    );

  const action = (
    <Button
      variant="link"
      icon={PlusIcon}
      label="Add currency"
      needsConnection
      onPress={() => setSheetCurrency("")}
    />
  );
  return (
    <Card title="Currency rates" action={action} hasRows>
      {company.rates.length === 0 && (
        <EmptyState
          icon={CoinsIcon}
          message={`Every opportunity is in ${company.currency}`}
          detail={`Add a currency to sell in it. Totals stay in ${company.currency}.`}
        />
      )}
      {company.rates.map(({ currency, rate, updatedAt }) => (
        <ListRow
          key={currency}
          title={`1 ${currency} = ${formatNumber(rate)} ${company.currency}`}
          subtitle={joinDetails([
            currencies?.find(({ code }) => code === currency)?.name,
            `Updated ${formatDate(updatedAt)}`,
          ])}
          leading={<Avatar icon={CoinsIcon} />}
          onPress={() => setSheetCurrency(currency)}
          actions={
            <IconButton
              icon={TrashIcon}
              size={18}
              label={`Remove ${currency}`}
              onPress={() => confirmRemoval(currency)}
            />
          }
        />
      ))}
      {sheetCurrency !== undefined && (
        <RateSheet
          company={company}
          currency={sheetCurrency}
          onClose={() => setSheetCurrency(undefined)}
        />
      )}
    </Card>
  );
}
