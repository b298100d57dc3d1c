import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { DateTimeField } from "@/src/components/kit/DateTimeField";
import { Row } from "@/src/components/kit/Layout";
import { CAN_SCHEDULE_NOTIFICATIONS } from "@/src/reminders/notifications";
import { useReminderTime } from "@/src/reminders/reminders";
import { updatePreferences } from "@/src/settings/updatePreferences";

export function ReminderTimeField(): ReactNode {
  const { t } = useTranslation();
  const time = useReminderTime();
  return (
    <>
      <Row justify="space-between" wraps>
        <AppText variant="strong">{t("reminders.time")}</AppText>
        <DateTimeField
          mode="time"
          label={t("reminders.time")}
          value={time}
          onChange={(reminderTime) => updatePreferences({ reminderTime })}
        />
      </Row>
      {!CAN_SCHEDULE_NOTIFICATIONS && <AppText variant="small">{t("reminders.phoneOnly")}</AppText>}
    </>
  );
}
