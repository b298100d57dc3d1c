export interface ValueProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export interface FieldProps<Value> extends ValueProps<Value> {
  label: string;
}

/** The props that edit one property of a form's value: `<Field {...bindField(props, "title")} />`. */
export function bindField<Value, Key extends keyof Value>(
  { value, onChange }: ValueProps<Value>,
  key: Key,
): ValueProps<Value[Key]> {
  return { value: value[key], onChange: (fieldValue) => onChange({ ...value, [key]: fieldValue }) };
}
