import { useMutation } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Card } from "@/src/components/kit/Surface";
import { SwitchRow } from "@/src/components/kit/SwitchRow";
import { CAN_SCHEDULE_NOTIFICATIONS } from "@/src/reminders/notifications";
import { enableReminders, useAreRemindersOn } from "@/src/reminders/reminders";
import { updatePreferences } from "@/src/settings/updatePreferences";
import { ReminderTimeField } from "./ReminderTimeField";

export function RemindersCard(): ReactNode {
  const { t } = useTranslation();
  const isOn = useAreRemindersOn();
  const enabling = useMutation({ mutationFn: enableReminders });
  const toggleReminders = (shouldEnable: boolean): void =>
    shouldEnable ? enabling.mutate() : updatePreferences({ remindersOn: false });

  return (
    <Card>
      <AppText variant="cardTitle" role="heading">
        {t("reminders.title")}
      </AppText>
      {CAN_SCHEDULE_NOTIFICATIONS && (
        <SwitchRow
          label={t("reminders.switchLabel")}
          hint={t("reminders.switchHint")}
          isOn={isOn}
          onChange={toggleReminders}
        />
      )}
      {enabling.data === false && !isOn && (
        <>
          <ErrorText message={t("reminders.permissionDenied")} />
          <Button variant="secondary" label={t("reminders.openSettings")} onPress={openSettings} />
        </>
      )}
      <ReminderTimeField />
    </Card>
  );
}
