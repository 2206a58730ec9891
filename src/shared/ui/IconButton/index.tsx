import { Pressable, type PressableProps } from 'react-native';
import { Icon, type IconName } from '../Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressableProps['onPress'];
  testID?: string;
}

export function IconButton({ icon, label, ...props }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="size-11 items-center justify-center rounded-full active:bg-pressed"
      {...props}>
      <Icon name={icon} />
    </Pressable>
  );
}
