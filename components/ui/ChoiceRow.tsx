import type { ReactElement } from 'react';
import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface ChoiceRowProps extends ListRowProps {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

/** A row of a picker's list. */
export function ChoiceRow({ role, isChecked, onPress, ...row }: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-label={`${row.label}, ${row.detail}`}
      onPress={() => onPress()}
    >
      <ListRow {...row}>
        <CheckMark isChecked={isChecked} />
      </ListRow>
    </Touchable>
  );
}
