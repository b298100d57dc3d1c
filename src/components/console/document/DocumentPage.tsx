import type { DocumentProblem } from "@tonada/core/contract/editor/document";
import { useLocalSearchParams } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Column, Row } from "@/src/components/kit/Layout";
import { useOpenConsolePage } from "../kit/consoleNavigation";
import { ConsolePage } from "../kit/ConsolePage";
import { Section } from "../kit/Section";
import { DocumentFooter } from "./DocumentFooter";
import { HistorySection } from "./HistorySection";
import { StatusSection } from "./StatusSection";
import type { DocumentEditor } from "./useDocumentEditor";

interface DocumentPageProps<Content> {
  editor: DocumentEditor<Content>;
  title: string;
  canWithdraw?: boolean;
  /** More buttons for the footer. */
  footerActions?: ReactNode;
  describeProblem?: (problem: DocumentProblem) => string;
  /** The form. */
  children: ReactNode;
}

function getProblemMessage({ message }: DocumentProblem): string {
  return message;
}

/** A document's form, beside its problems, status and history. */
export function DocumentPage<Content>({
  editor,
  title,
  canWithdraw = true,
  footerActions,
  describeProblem = getProblemMessage,
  children,
}: DocumentPageProps<Content>): ReactNode {
  const { t } = useTranslation();
  const { page } = useLocalSearchParams<{ page: string }>();
  const openConsolePage = useOpenConsolePage();
  const { problems } = editor.document;

  useEffect(() => {
    if (editor.isDeleted) openConsolePage(page);
  }, [editor.isDeleted, openConsolePage, page]);

  return (
    <ConsolePage
      title={title}
      footer={<DocumentFooter editor={editor}>{footerActions}</DocumentFooter>}
    >
      <Row gap="page" align="flex-start" wraps>
        <Column gap="page" style={styles.form}>
          {children}
        </Column>
        <Column gap="page" style={styles.sidebar}>
          {problems.length > 0 && (
            <Section
              title={t("console.document.problems")}
              hint={t("console.document.problemsHint")}
            >
              {problems.map((problem, index) => (
                <Row key={index} gap="small" align="flex-start">
                  <Icon name="alert-circle" color="danger" />
                  <AppText variant="small" color="heading">
                    {describeProblem(problem)}
                  </AppText>
                </Row>
              ))}
            </Section>
          )}
          <StatusSection editor={editor} canWithdraw={canWithdraw} />
          <HistorySection editor={editor} />
        </Column>
      </Row>
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  form: { flexBasis: 600, flexGrow: 20, flexShrink: 1 },
  sidebar: { flexBasis: 300, flexGrow: 1, flexShrink: 1 },
});
