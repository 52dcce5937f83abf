import { Icon, type IconName } from '@/components/shared/Icon';

type FilledName<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

/** An Ionicons glyph that has an outline form. */
type TabIconName = FilledName<IconName>;

/** Returns a `tabBarIcon` option that is filled while its tab is focused and outlined otherwise. */
export function createTabIcon(name: TabIconName) {
  return function TabIcon({ focused, size }: { focused: boolean; size: number }) {
    return (
      <Icon
        name={focused ? name : `${name}-outline`}
        size={size}
        color={focused ? 'accent' : 'textSecondary'}
      />
    );
  };
}
