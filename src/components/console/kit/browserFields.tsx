import { useRef, type CSSProperties, type ReactNode } from "react";
import { FONT_FACES } from "@/constants/latinFonts";
import { PADDINGS, RADII } from "@/constants/layout";
import { TEXT_STYLES } from "@/constants/typography";
import { AppText } from "@/src/components/kit/AppText";
import { Button, type ButtonProps } from "@/src/components/kit/Button";
import { Column } from "@/src/components/kit/Layout";
import { useColors, useIsDarkTheme } from "@/src/theme/useTheme";
import type { FieldProps } from "./FieldProps";

// The console runs only on the web, so it uses the browser's own pickers.

/** The height of a one-line `TextField`. */
const FIELD_HEIGHT = 50;

function useFieldStyle(): CSSProperties {
  const colors = useColors();
  const isDark = useIsDarkTheme();
  return {
    boxSizing: "border-box",
    width: "100%",
    minHeight: FIELD_HEIGHT,
    paddingInline: PADDINGS.tile,
    border: `1px solid ${colors.border}`,
    borderRadius: RADII.tile,
    background: colors.page,
    color: colors.heading,
    colorScheme: isDark ? "dark" : "light",
    fontFamily: FONT_FACES.regular.fontFamily,
    fontSize: TEXT_STYLES.paragraph.fontSize,
  };
}

interface SelectFieldProps<Value> extends FieldProps<Value> {
  values: readonly Value[];
  getLabel: (value: Value) => string;
}

export function SelectField<Value>({
  label,
  value,
  values,
  getLabel,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  const style = useFieldStyle();
  const selectValue = (index: number): void => {
    const selected = values[index];
    if (selected !== undefined) onChange(selected);
  };
  return (
    <Column gap="small">
      <AppText variant="label">{label}</AppText>
      <select
        aria-label={label}
        value={values.indexOf(value)}
        onChange={({ target }) => selectValue(target.selectedIndex)}
        style={style}
      >
        {values.map((option, index) => (
          <option key={index} value={index}>
            {getLabel(option)}
          </option>
        ))}
      </select>
    </Column>
  );
}

/** `value` is an ISO date, or empty while the date is incomplete. */
export function DateField({ label, value, onChange }: FieldProps<string>): ReactNode {
  const style = useFieldStyle();
  return (
    <Column gap="small">
      <AppText variant="label">{label}</AppText>
      <input
        type="date"
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={style}
      />
    </Column>
  );
}

interface FileButtonProps extends Omit<ButtonProps, "onPress"> {
  accept: string;
  isMultiple?: boolean;
  /** Called once for each file. */
  onSelect: (file: File) => void;
}

export function FileButton({
  accept,
  isMultiple,
  onSelect,
  ...buttonProps
}: FileButtonProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const selectFile = (input: HTMLInputElement): void => {
    for (const file of Array.from(input.files ?? [])) onSelect(file);
    // Otherwise choosing the same file again, after correcting it, fires no event.
    input.value = "";
  };
  return (
    <>
      <Button {...buttonProps} onPress={() => inputRef.current?.click()} />
      <input
        ref={inputRef}
        type="file"
        accept={accept}
        multiple={isMultiple}
        hidden
        onChange={({ target }) => selectFile(target)}
      />
    </>
  );
}
