export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}
