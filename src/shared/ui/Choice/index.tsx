import { Touchable, type TouchableProps } from '../Touchable';

interface ChoiceProps extends TouchableProps {
  role: 'radio' | 'switch';
  isChosen: boolean;
  onPress: () => void;
}

/** A radio or a switch. In a browser Space should work them, but Pressable gives it only to buttons. */
export function Choice({ isChosen, ...props }: ChoiceProps) {
  const spaceBar = {
    onKeyDown(event: { key?: string; preventDefault: () => void }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      props.onPress();
    },
  };
  return <Touchable aria-checked={isChosen} {...spaceBar} {...props} />;
}
