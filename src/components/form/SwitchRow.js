import { useController } from 'react-hook-form';

import { Switch } from '../controls/Switch';
import { Row } from '../layout/Row';

/** A <Row> with a switch that is bound to react-hook-form. */
export function SwitchRow({ control, name, title, ...rowProps }) {
  const {
    field: { value, onChange },
  } = useController({ control, name });

  return (
    <Row
      title={title}
      trailing={<Switch label={title} value={value} onValueChange={onChange} />}
      {...rowProps}
    />
  );
}
