import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  testID?: string;
}

export function IconButton({ icon, label, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className="size-11 items-center justify-center rounded-full active:bg-pressed"
      {...props}>
      <Icon name={icon} />
    </Touchable>
  );
}
