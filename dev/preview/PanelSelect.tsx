interface Props<Value> {
  label: string;
  /** The first choice is selected unless `initialValue` names another. */
  choices: [label: string, value: Value][];
  initialValue?: Value;
  onChange(value: Value): void;
}

export function PanelSelect<Value>(props: Props<Value>) {
  const {label, choices, initialValue, onChange} = props;
  return (
    <label>
      {label}
      <select
        defaultValue={choices.find(([, value]) => value === initialValue)?.[0]}
        onChange={event => {
          const choice = choices[event.target.selectedIndex];
          if (choice) {
            onChange(choice[1]);
          }
        }}>
        {choices.map(([choiceLabel]) => (
          <option key={choiceLabel}>{choiceLabel}</option>
        ))}
      </select>
    </label>
  );
}
