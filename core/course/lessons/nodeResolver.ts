import { formatRichText } from "../../chinese/tokens";
import type { RichText, Sentence, Token } from "../../contract/text";
import { getSentenceId } from "../ids";
import { splitWords, type ReportProblem } from "../parsing/sourceLines";
import {
  getColumn,
  SENTENCE_COLUMN,
  TRANSLATION_COLUMN,
  type SourceNode,
} from "../parsing/sourceNodes";
import type { Lexicon } from "../text/lexicon";
import { resolveProse } from "../text/resolveProse";
import { resolveSentence } from "../text/resolveSentence";

type TextNode = Pick<SourceNode, "location" | "columns">;

/** Resolves the columns of source lines, and reports each error at its line. */
export class NodeResolver {
  constructor(
    private readonly lexicon: Lexicon,
    private readonly topicWords: readonly Token[],
    private readonly report: ReportProblem,
  ) {}

  /** A resolver in which `words` take precedence over the present topic words. */
  withTopicWords(words: readonly Token[]): NodeResolver {
    return new NodeResolver(this.lexicon, [...words, ...this.topicWords], this.report);
  }

  resolveProse(node: TextNode, columnIndex = 0): RichText {
    return resolveProse(getColumn(node, columnIndex), {
      lexicon: this.lexicon,
      topicWords: this.topicWords,
      report: (message) => this.report(node.location, message),
    });
  }

  /** For fields that the contract stores as strings. */
  resolvePlainText(node: TextNode, columnIndex = 0): string {
    return formatRichText(this.resolveProse(node, columnIndex), "simplified");
  }

  resolveTokens(node: TextNode, columnIndex = 0): Token[] {
    return resolveSentence(getColumn(node, columnIndex), this.lexicon, (message) =>
      this.report(node.location, message),
    );
  }

  /** Unlike the words of a sentence, those of a list do not change each other's tones. */
  resolveWordList(node: TextNode, columnIndex = 0): Token[] {
    return splitWords(getColumn(node, columnIndex)).flatMap((key) =>
      this.resolveTokens({ location: node.location, columns: [key] }),
    );
  }

  resolveSentence(node: TextNode): Sentence {
    const spanish = this.resolvePlainText(node, TRANSLATION_COLUMN);
    return {
      id: getSentenceId(splitWords(getColumn(node, SENTENCE_COLUMN)).join(" "), spanish),
      tokens: this.resolveTokens(node, SENTENCE_COLUMN),
      spanish,
    };
  }
}
