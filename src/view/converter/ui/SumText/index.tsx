import { Fragment, memo } from 'react';
import { Text, View } from 'react-native';
import { useConverter, type Step } from '~/entity/converter';
import { formatAmount } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { NumberText } from '~/shared/ui';
import { SIGNS } from '~/widget/keypad';

/** A no-break one, which also counts at the end of a text. */
const SPACE = '\u00a0';

const Steps = memo(function Steps(props: { steps: readonly Step[]; fontSize: number }) {
  const style = useNumberStyle();
  return (
    <NumberText fontSize={props.fontSize} isStrong={false}>
      {props.steps.map(({ text, sign }, index) => (
        <Fragment key={index}>
          {formatAmount(text, style)}
          <Text className="text-accent-ink">{SPACE + SIGNS[sign] + SPACE}</Text>
        </Fragment>
      ))}
    </NumberText>
  );
});

/** The last number is a text of its own, so a digit lays out none of the others again. */
export function SumText({ fontSize }: { fontSize: number }) {
  const [sum, style] = [useConverter((state) => state.sum), useNumberStyle()];
  if (!sum) return null;
  return (
    <View accessible testID="sum" className="flex-row" style={{ direction: 'ltr' }}>
      <Steps steps={sum.steps} fontSize={fontSize} />
      <NumberText fontSize={fontSize} isStrong={false}>
        {sum.last && formatAmount(sum.last, style)}
      </NumberText>
    </View>
  );
}
