import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { CAN_SCHEDULE_NOTIFICATIONS } from "@/src/reminders/notifications";
import { useReminderTime } from "@/src/reminders/reminders";
import { updatePreferences } from "@/src/settings/updatePreferences";
import { TimeField } from "./TimeField";

export function ReminderTimeField(): ReactNode {
  const { t } = useTranslation();
  const time = useReminderTime();
  return (
    <>
      <Row justify="space-between" wraps>
        <AppText variant="strong">{t("reminders.time")}</AppText>
        <TimeField
          label={t("reminders.time")}
          time={time}
          onChange={(reminderTime) => updatePreferences({ reminderTime })}
        />
      </Row>
      {!CAN_SCHEDULE_NOTIFICATIONS && <AppText variant="small">{t("reminders.phoneOnly")}</AppText>}
    </>
  );
}
