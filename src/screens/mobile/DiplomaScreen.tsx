import { useQuery } from "@tanstack/react-query";
import type { Diploma } from "@tonada/core/contract/diploma";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/src/api/account";
import { diplomasQuery, issueDiploma } from "@/src/api/diplomas";
import { useLevelIdParam } from "@/src/components/course/useLevelIdParam";
import { DiplomaNameForm } from "@/src/components/diploma/DiplomaNameForm";
import { IssuedDiploma } from "@/src/components/diploma/IssuedDiploma";
import { QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";
import { TopBar } from "@/src/components/kit/TopBar";
import { NotFoundScreen } from "./NotFoundScreen";

export function DiplomaScreen(): ReactNode {
  const { t } = useTranslation();
  const levelId = useLevelIdParam();
  const { displayName } = useAccount().user;
  const query = useQuery(diplomasQuery);
  if (levelId === undefined) return <NotFoundScreen />;

  const renderDiploma = (diplomas: Diploma[]): ReactNode => {
    const diploma = diplomas.find((candidate) => candidate.levelId === levelId);
    if (diploma) return <IssuedDiploma diploma={diploma} />;
    return (
      <DiplomaNameForm
        initialName={displayName ?? ""}
        submitLabel={t("diploma.create")}
        onSubmit={(fullName) => issueDiploma(levelId, fullName)}
      />
    );
  };
  return (
    <Screen width="form" header={<TopBar title={t("diploma.name")} />}>
      <QueryView query={query}>{renderDiploma}</QueryView>
    </Screen>
  );
}
