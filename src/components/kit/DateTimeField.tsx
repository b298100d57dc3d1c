import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { formatCalendarDate } from "@/src/i18n/formatDate";
import { useIsDarkTheme } from "@/src/theme/useTheme";
import { Button } from "./Button";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export interface DateTimeFieldProps {
  label: string;
  mode: keyof typeof VALUE_FORMATS;
  /** `2027-01-08` or `19:30`. */
  value: string;
  onChange: (value: string) => void;
}

/** The system's date or time picker: a dialog on Android, an inline control on iOS. */
export function DateTimeField({ label, mode, value, onChange }: DateTimeFieldProps): ReactNode {
  const isDark = useIsDarkTheme();
  const pickerProps = {
    mode,
    // Without an offset the string is local time. The part that `value` lacks is arbitrary.
    value: new Date(mode === "date" ? `${value}T12:00:00` : `2026-01-15T${value}:00`),
    onChange(event: DateTimePickerEvent, date?: Date): void {
      if (event.type === "set" && date) onChange(format(date, VALUE_FORMATS[mode]));
    },
  };

  if (Platform.OS === "android") {
    const valueText = mode === "date" ? formatCalendarDate(value) : value;
    return (
      <Button
        variant="secondary"
        icon={mode === "date" ? "calendar-outline" : "time-outline"}
        label={valueText}
        accessibilityLabel={`${label}: ${valueText}`}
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
