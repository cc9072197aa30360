import { CONTACT_RULES } from "@roundbook/domain/customers";
import type { ReactNode } from "react";
import { TextField } from "@/components/forms/TextField";
import type { AppForm } from "@/components/forms/use-app-form";
import type { ContactFormValues } from "./contact-values";

export function ContactInputs({ form }: { form: AppForm<ContactFormValues> }): ReactNode {
  return (
    <>
      <TextField
        form={form}
        name="name"
        rule={CONTACT_RULES.name}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField form={form} name="title" rule={CONTACT_RULES.title} />
      <TextField form={form} name="phone" rule={CONTACT_RULES.phone} inputMode="tel" />
      <TextField
        form={form}
        name="email"
        rule={CONTACT_RULES.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
