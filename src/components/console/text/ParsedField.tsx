import { useState, type ReactNode } from "react";
import { TextField, type TextFieldProps } from "@/src/components/kit/TextField";
import type { FieldProps } from "../kit/FieldProps";

export type InputOptions = Pick<
  TextFieldProps,
  "placeholder" | "multiline" | "maxLength" | "errorMessage"
>;

interface StringFieldProps extends Omit<FieldProps<string>, "onChange">, InputOptions {
  /** Without it the field is read-only. */
  onChange?: (value: string) => void;
}

/** A `TextField` that takes the props of `bindField`. */
export function StringField({ onChange, ...fieldProps }: StringFieldProps): ReactNode {
  return <TextField {...fieldProps} readOnly={!onChange} onChangeText={onChange} />;
}

interface ParsedFieldProps<Value> extends FieldProps<Value>, InputOptions {
  formatValue: (value: Value) => string;
  parseText: (text: string) => Value;
}

/** Edits a structured value as text. The text stays as typed until the value changes from outside. */
export function ParsedField<Value>({
  value,
  onChange,
  formatValue,
  parseText,
  ...fieldProps
}: ParsedFieldProps<Value>): ReactNode {
  const [lastInput, setLastInput] = useState<{ text: string; value: Value } | null>(null);
  const changeText = (text: string): void => {
    const parsedValue = parseText(text);
    setLastInput({ text, value: parsedValue });
    onChange(parsedValue);
  };
  const text = lastInput && lastInput.value === value ? lastInput.text : formatValue(value);
  return <StringField {...fieldProps} value={text} onChange={changeText} />;
}
