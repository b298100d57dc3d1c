import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GAPS } from "@/constants/layout";
import { ProseText } from "@/src/components/chinese/ProseText";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Column, Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { SaveLessonButton } from "@/src/components/practice/SaveLessonButton";
import { createThemedStyles } from "@/src/theme/useTheme";
import type { LessonEntry } from "./courseRows";
import { LessonTitle, useLessonTitle } from "./LessonTitle";

const STATUS_ICONS = {
  locked: { name: "lock-closed-outline", color: "label", size: 16 },
  available: { name: "play-circle", color: "primary", size: 24 },
  in_progress: { name: "play-circle", color: "primary", size: 24 },
  done: { name: "checkmark-circle", color: "success", size: 22 },
} as const;

export function LessonRow({ lesson, status }: LessonEntry): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = useLessonTitle(lesson);
  const isLocked = status === "locked";
  const previewText = lesson.previewWords.flatMap((word, index) => [
    index === 0 ? " · " : " ",
    [word],
  ]);
  return (
    <Row gap="small" style={styles.ruled}>
      <SinkingPressable
        surface="plain"
        aria-label={t("course.lessonLabel", {
          order: lesson.order,
          title,
          status: t(`course.statuses.${status}`),
        })}
        disabled={isLocked}
        onPress={() => router.push(`/lesson/${lesson.id}`)}
        style={styles.row}
      >
        <View style={styles.number}>
          <AppText variant="caption">{lesson.order}</AppText>
        </View>
        <Column gap="tight" grows>
          <LessonTitle lesson={lesson} variant="strong" color={isLocked ? "label" : "heading"} />
          <ProseText
            variant="small"
            text={[t(`common.skills.${lesson.skill}`), ...previewText]}
            showsReadings={false}
            canLookUp={false}
          />
        </Column>
        <Icon {...STATUS_ICONS[status]} />
      </SinkingPressable>
      {!isLocked && <SaveLessonButton lesson={lesson} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: GAPS.small },
  ruled: {
    paddingTop: GAPS.small,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  number: {
    minWidth: 30,
    minHeight: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
