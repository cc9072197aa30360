import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Button } from "../controls/Button";
import { Notice } from "../display/Notice";
import type { AppForm } from "./use-app-form";

/** An error that belongs to no single field. A conflict comes with Reload. */
export function FormError<Values extends FieldValues>({
  form,
}: {
  form: AppForm<Values>;
}): ReactNode {
  if (!form.error) return null;
  if (!form.error.isConflict) return <Notice tone="danger" message={form.error.message} />;
  return (
    <Notice
      tone="danger"
      message={form.error.message}
      detail="Reload brings in their changes and keeps what you typed."
    >
      <Button variant="secondary" label="Reload" onPress={form.reloadValues} />
    </Notice>
  );
}
