import type { IconName } from '../../consts/icons';
import type { Tone } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
  testID?: string;
}

export function IconButton({ icon, label, tone, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className="size-11 items-center justify-center rounded-full active:bg-pressed"
      {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
