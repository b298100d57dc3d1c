import { LEVEL_IDS, levelIdParamSchema } from "@tonada/core/contract/level";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { buildDownloadLink } from "@/src/components/downloads/downloadLinks";
import { formatByteCount } from "@/src/components/downloads/formatByteCount";
import { LevelDownloads } from "@/src/components/downloads/LevelDownloads";
import { AppText } from "@/src/components/kit/AppText";
import { LinkList } from "@/src/components/kit/LinkList";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TopBar } from "@/src/components/kit/TopBar";
import { sumResourceSizes, useManifests } from "@/src/downloads/manifests";

const paramsSchema = z
  .object({ levelId: levelIdParamSchema, unitNumber: z.coerce.number() })
  .partial()
  .catch({});

function DownloadsOverview(): ReactNode {
  const { t } = useTranslation();
  const manifests = Object.values(useManifests());
  const links = LEVEL_IDS.map((levelId) =>
    buildDownloadLink(
      t("common.level", { levelId }),
      { levelId },
      manifests.filter(({ lesson }) => lesson?.levelId === levelId),
    ),
  );
  return (
    <>
      <Card gap="small">
        <AppText variant="label">{t("downloads.storedLabel")}</AppText>
        <AppText variant="number">{formatByteCount(sumResourceSizes(manifests))}</AppText>
        <AppText variant="small">{t("downloads.intro")}</AppText>
      </Card>
      <LinkList links={links} />
    </>
  );
}

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const { levelId, unitNumber } = paramsSchema.parse(useLocalSearchParams());
  return (
    <Screen header={<TopBar title={t("downloads.title")} />}>
      {levelId === undefined ? (
        <DownloadsOverview />
      ) : (
        <LevelDownloads levelId={levelId} unitNumber={unitNumber} />
      )}
    </Screen>
  );
}
