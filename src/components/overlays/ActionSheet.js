import { View } from 'react-native';

import { Row } from '../layout/Row';
import { Sheet } from './Sheet';

/**
 * A sheet of actions. Choosing one closes the sheet.
 *
 * @param {object} props
 * @param {{ label: string, description?: string, icon: Function, isDestructive?: boolean,
 *   onPress: () => void }[]} props.actions
 */
export function ActionSheet({ isOpen, onClose, title, actions }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View>
        {actions.map((action) => (
          <Row
            key={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'accent'}
            title={action.label}
            subtitle={action.description}
            trailing={null}
            // The rows stay on screen during the closing animation.
            disabled={!isOpen}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
