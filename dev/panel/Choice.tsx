import type { ReactElement } from 'react';

type ChoiceProps<Value> = {
  label: string;
  options: [value: Value, text: string][];
  value: Value;
  onChange: (value: Value) => void;
};

export function Choice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {options.map(([optionValue, text]) => (
          <button
            key={text}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {text}
          </button>
        ))}
      </div>
    </div>
  );
}
