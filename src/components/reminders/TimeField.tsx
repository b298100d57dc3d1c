import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Button } from "@/src/components/kit/Button";
import { useIsDarkTheme } from "@/src/theme/useTheme";

export interface TimeFieldProps {
  label: string;
  /** `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
}

/** The system's time picker: a dialog on Android, an inline control on iOS. */
export function TimeField({ label, time, onChange }: TimeFieldProps): ReactNode {
  const isDark = useIsDarkTheme();
  const pickerProps = {
    mode: "time",
    // Without an offset the string is local time. The date is arbitrary.
    value: new Date(`2026-01-15T${time}:00`),
    onChange(event: DateTimePickerEvent, date?: Date): void {
      if (event.type === "set" && date) onChange(format(date, "HH:mm"));
    },
  } as const;

  if (Platform.OS === "android") {
    return (
      <Button
        variant="secondary"
        icon="time-outline"
        label={time}
        accessibilityLabel={`${label}: ${time}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      themeVariant={isDark ? "dark" : "light"}
    />
  );
}
