import { zodResolver } from "@hookform/resolvers/zod";
import { useQuery } from "@tanstack/react-query";
import { emailSchema } from "@tonada/core/contract/auth";
import { listAccountsEndpoint } from "@tonada/core/contract/editor/account";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { getEditorQuery } from "@/src/api/editor";
import { AccountSection } from "@/src/components/console/AccountSection";
import { ConsolePage } from "@/src/components/console/kit/ConsolePage";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { FormTextField } from "@/src/components/kit/FormTextField";
import { LinkList } from "@/src/components/kit/LinkList";
import { QueryView } from "@/src/components/kit/QueryView";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { Card } from "@/src/components/kit/Surface";

const searchSchema = z.object({ email: emailSchema });

function SearchResult({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(getEditorQuery(listAccountsEndpoint, { query: { email } }));
  return (
    <QueryView query={query}>
      {({ accounts: [account] }) =>
        account ? (
          <AccountSection key={account.id} account={account} />
        ) : (
          <StatusCard
            icon="person-outline"
            title={t("console.accounts.notFoundTitle")}
            message={t("console.accounts.notFoundMessage", { email })}
          />
        )
      }
    </QueryView>
  );
}

export function AccountsPage(): ReactNode {
  const { t } = useTranslation();
  const [selectedEmail, setSelectedEmail] = useState<string>();
  const editorsQuery = useQuery(getEditorQuery(listAccountsEndpoint, { query: {} }));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(searchSchema),
    defaultValues: { email: "" },
  });
  const submitSearch = handleSubmit(({ email }) => setSelectedEmail(email));

  return (
    <ConsolePage
      title={t("console.accounts.title")}
      subtitle={t("console.accounts.subtitle")}
      width="column"
    >
      <Card>
        <FormTextField
          control={control}
          name="email"
          label={t("console.accounts.email")}
          inputMode="email"
          onSubmitEditing={submitSearch}
        />
        <Button
          variant="secondary"
          icon="search-outline"
          label={t("console.filters.search")}
          onPress={submitSearch}
        />
      </Card>
      {selectedEmail !== undefined && <SearchResult email={selectedEmail} />}
      <AppText variant="label">{t("console.accounts.editors")}</AppText>
      <QueryView query={editorsQuery}>
        {({ accounts }) => (
          <LinkList
            links={accounts.map(({ email, displayName }) => ({
              icon: "person-outline",
              label: email,
              hint: displayName ?? undefined,
              onPress: () => setSelectedEmail(email),
            }))}
          />
        )}
      </QueryView>
    </ConsolePage>
  );
}
