import { Icon } from './Icon.js';
import { ListGroup } from './ListGroup.js';
import { ListRow } from './ListRow.js';

/** @param options `[{ value, title, description? }]` */
export function RadioGroup({ label, options, value, onValueChange }) {
  return (
    <ListGroup role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            title={option.title}
            description={option.description}
            leading={
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                color={isSelected ? 'primary' : 'outline'}
              />
            }
            trailing={null}
            onPress={() => onValueChange(option.value)}
          />
        );
      })}
    </ListGroup>
  );
}
