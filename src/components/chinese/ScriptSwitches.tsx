import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { FONT_FACES } from "@/constants/latinFonts";
import { HANZI_FONT_FAMILIES } from "@/constants/typography";
import { IconButton } from "@/src/components/kit/IconButton";
import { Row } from "@/src/components/kit/Layout";
import { usePreferences } from "@/src/settings/preferences";
import { updatePreferences } from "@/src/settings/updatePreferences";
import { createThemedStyles } from "@/src/theme/useTheme";

const GLYPHS = { simplified: "简", traditional: "繁", pinyin: "pīn", zhuyin: "ㄅㄆ" };

/** The two one-tap switches of every header. Each shows the current choice. */
export function ScriptSwitches(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const script = usePreferences((preferences) => preferences.script);
  const phonetic = usePreferences((preferences) => preferences.phonetic);
  const toggleScript = (): void =>
    updatePreferences({ script: script === "simplified" ? "traditional" : "simplified" });
  const togglePhonetic = (): void =>
    updatePreferences({ phonetic: phonetic === "pinyin" ? "zhuyin" : "pinyin" });

  return (
    <Row gap="small">
      <IconButton accessibilityLabel={t(`common.switchFrom.${script}`)} onPress={toggleScript}>
        <Text allowFontScaling={false} style={styles.script}>
          {GLYPHS[script]}
        </Text>
      </IconButton>
      <IconButton accessibilityLabel={t(`common.switchFrom.${phonetic}`)} onPress={togglePhonetic}>
        <Text allowFontScaling={false} style={styles[phonetic]}>
          {GLYPHS[phonetic]}
        </Text>
      </IconButton>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  script: {
    fontFamily: HANZI_FONT_FAMILIES.simplified,
    fontSize: 19,
    lineHeight: 26,
    color: colors.heading,
  },
  pinyin: { ...FONT_FACES.bold, fontSize: 14, color: colors.heading },
  zhuyin: {
    fontFamily: HANZI_FONT_FAMILIES.traditional,
    fontSize: 14,
    lineHeight: 20,
    color: colors.heading,
  },
}));
