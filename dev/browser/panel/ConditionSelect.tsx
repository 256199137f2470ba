import type { Conditions } from '../simulator/conditions';
import type { ConditionStore } from '../simulator/conditionStore';
import { useObserved } from '../simulator/observable';

interface ConditionSelectProps<Name extends keyof Conditions> {
  conditions: ConditionStore;
  name: Name;
  label: string;
  choices: [value: Conditions[Name], label: string][];
}

export function ConditionSelect<Name extends keyof Conditions>(props: ConditionSelectProps<Name>) {
  const { conditions, name, label, choices } = props;
  const current = useObserved(conditions)[name];
  return (
    <label className="row">
      {label}
      <select
        value={choices.findIndex(([value]) => value === current)}
        onChange={event => conditions.change({ [name]: choices[event.target.selectedIndex]?.[0] })}
      >
        {choices.map(([, text], index) => (
          <option key={text} value={index}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
