import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { countrySchema, profileSchema } from "@tonada/core/contract/user";
import { getLocales } from "expo-localization";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { updateAccount } from "@/src/api/account";
import { getErrorMessage } from "@/src/api/errors";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Column, Row } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { ScreenBody, ScreenFrame } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TopBar } from "@/src/components/kit/TopBar";
import { Mascot } from "@/src/components/mascots/Mascot";
import { useAndroidBackHandler } from "@/src/components/navigation/useAndroidBackHandler";
import { IdentityFields, type ProfileValues } from "@/src/components/onboarding/IdentityFields";
import { PlacementTest } from "@/src/components/onboarding/PlacementTest";
import { StartLevelField } from "@/src/components/onboarding/StartLevelField";
import { ScriptChoices } from "@/src/components/preferences/ScriptChoices";
import { ReminderTimeField } from "@/src/components/reminders/ReminderTimeField";
import { enableReminders } from "@/src/reminders/reminders";
import { signOut } from "@/src/session/session";

const PAGES = ["identity", "level", "script", "reminder"] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const [isPlacementOpen, setIsPlacementOpen] = useState(false);
  const { control, handleSubmit, setValue } = useForm<ProfileValues>({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: "",
      country: countrySchema.safeParse(getLocales()[0]?.regionCode).data,
      startLevel: 1,
    },
  });
  const submission = useMutation({
    mutationFn: async (profile: ProfileValues) => {
      await enableReminders();
      await updateAccount(profile);
    },
  });

  const page = PAGES[pageIndex] ?? "identity";
  const isLastPage = pageIndex === PAGES.length - 1;
  const goForward = handleSubmit((profile) =>
    isLastPage ? submission.mutate(profile) : setPageIndex(pageIndex + 1),
  );
  const goBackward = (): void => (pageIndex === 0 ? void signOut() : setPageIndex(pageIndex - 1));
  const closePlacement = (): void => setIsPlacementOpen(false);
  const handleBackPress = isPlacementOpen ? closePlacement : goBackward;
  useAndroidBackHandler(pageIndex > 0 ? handleBackPress : null);

  const acceptPlacement = (levelId: number): void => {
    setValue("startLevel", levelId);
    setPageIndex(pageIndex + 1);
    closePlacement();
  };
  if (isPlacementOpen) return <PlacementTest onAccept={acceptPlacement} onExit={closePlacement} />;

  const header = (
    <TopBar onExit={goBackward}>
      <ProgressBar
        fraction={(pageIndex + 1) / PAGES.length}
        accessibilityLabel={t("onboarding.progress", {
          step: pageIndex + 1,
          stepCount: PAGES.length,
        })}
      />
    </TopBar>
  );
  const footer = (
    <>
      <ErrorText message={submission.error && getErrorMessage(submission.error)} />
      <Button
        label={t(isLastPage ? "onboarding.finish" : "common.continue")}
        isBusy={submission.isPending}
        onPress={goForward}
      />
    </>
  );

  return (
    <ScreenFrame width="form" header={header}>
      <ScreenBody key={page} width="form" footer={footer}>
        <Row>
          <Column gap="tight" grows>
            <AppText variant="statistic" role="heading">
              {t(`onboarding.${page}.title`)}
            </AppText>
            <AppText variant="small">{t(`onboarding.${page}.subtitle`)}</AppText>
          </Column>
          <Mascot name={pageIndex % 2 === 0 ? "mango" : "lichi"} pose="greeting" size={72} />
        </Row>
        {page === "level" && (
          <Button
            variant="secondary"
            icon="compass-outline"
            label={t("placement.offer")}
            onPress={() => setIsPlacementOpen(true)}
          />
        )}
        <Card>
          {page === "identity" && <IdentityFields control={control} />}
          {page === "level" && <StartLevelField control={control} />}
          {page === "script" && <ScriptChoices />}
          {page === "reminder" && <ReminderTimeField />}
        </Card>
      </ScreenBody>
    </ScreenFrame>
  );
}
