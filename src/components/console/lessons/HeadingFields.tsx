import { formatRichText } from "@tonada/core/chinese/tokens";
import { MAX_TITLE_LENGTH, type LessonDraft } from "@tonada/core/contract/editor/lessonDraft";
import { skillSchema } from "@tonada/core/contract/lesson";
import { listHanzi, resolveTypedProse } from "@tonada/core/course/editing/typedText";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { bindField, type ValueProps } from "../kit/FieldProps";
import { useLexicon } from "../text/LexiconProvider";
import { StringField } from "../text/ParsedField";

type Heading = Pick<LessonDraft, "title" | "traditionalTitle" | "skill">;

export function HeadingFields<Value extends Heading>(
  props: ValueProps<Value> & { titleError?: string },
): ReactNode {
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const { value, onChange, titleError } = props;

  const changeTitle = (title: string): void => {
    const traditionalTitle = formatRichText(resolveTypedProse(title, [], lexicon), "traditional");
    onChange({ ...value, title, traditionalTitle });
  };

  return (
    <>
      <StringField
        label={t("console.lessons.lessonTitle")}
        value={value.title}
        onChange={changeTitle}
        maxLength={MAX_TITLE_LENGTH}
        errorMessage={titleError}
      />
      {listHanzi(value.title).length > 0 && (
        <StringField
          label={t("console.lessons.traditionalTitle")}
          maxLength={MAX_TITLE_LENGTH}
          {...bindField(props, "traditionalTitle")}
        />
      )}
      <ChoiceRow
        label={t("console.lessons.skill")}
        values={skillSchema.options}
        selectedValue={value.skill}
        getLabel={(skill) => t(`common.skills.${skill}`)}
        onSelect={(skill) => onChange({ ...value, skill })}
      />
    </>
  );
}
