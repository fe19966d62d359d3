import { View } from 'react-native';
import type { IconName } from '../../icons';
import type { Action } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction extends Action {
  icon?: IconName;
  detail?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface MenuSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'eyebrow'> {
  /** `false` entries are left out, so an action can be written `canEdit && {…}`. */
  actions: readonly (MenuAction | false)[];
}

/** A list of actions. Choosing one closes the sheet, then runs it. */
export function MenuSheet({ actions, ...sheet }: MenuSheetProps) {
  return (
    <Sheet {...sheet}>
      <View>
        {actions
          .filter(action => action !== false)
          .map(({ label, onPress, destructive, ...row }) => (
            <ListRow
              key={label}
              {...row}
              title={label}
              tone={destructive ? 'danger' : 'soft'}
              chevron={false}
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
