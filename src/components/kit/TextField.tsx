import type { ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { PADDINGS, RADII } from "@/constants/layout";
import { FONT_FACES } from "@/constants/latinFonts";
import { getMaxFontScale } from "@/constants/typography";
import { createThemedStyles, useColors } from "@/src/theme/useTheme";
import { AppText } from "./AppText";
import { ErrorText } from "./ErrorText";
import { Column } from "./Layout";

const FONT_SIZE = 16;

export interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
}

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column gap="small">
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.label}
        maxFontSizeMultiplier={getMaxFontScale(FONT_SIZE)}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
      />
      <ErrorText message={errorMessage} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...FONT_FACES.regular,
    fontSize: FONT_SIZE,
    color: colors.heading,
    backgroundColor: colors.page,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.tile,
    padding: PADDINGS.tile,
  },
  multiline: { minHeight: 88, textAlignVertical: "top" },
  invalid: { borderColor: colors.danger },
}));
