import { View } from 'react-native';
import { currencyLabel } from '~/entity/currency';
import { FONT_SIZES } from '~/shared/consts/typography';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { NumberText, PinnedText } from '~/shared/ui';
import { HOME_NAME_SHARE } from '../../lib/fitCard';
import { cardFaceOf } from '../../model/cardFace';
import { useConversion } from '../../model/useConversion';

/** The card's amount in the home currency. */
export function HomeLine({ isHeld }: { isHeld: boolean }) {
  const { t, language } = useWords();
  const conversion = useConversion();
  const { homeAmount, homeName, homeSize } = cardFaceOf(conversion, useWindowLayout(), language);
  const look = { tone: 'on-accent', fontSize: homeSize } as const;
  const number = { ...look, testID: 'home-amount', isHeld, children: homeAmount };

  function words() {
    if (homeAmount === null) {
      return (
        <PinnedText size="caption" tone="on-accent-muted">
          {t('card.noRate', { currency: currencyLabel(conversion.homeCode, language) })}
        </PinnedText>
      );
    }
    if (!homeName) return <NumberText prefix="= " suffix={` ${conversion.homeCode}`} {...number} />;
    // A number's own text runs left to right, so in Arabic the words stand outside it.
    return (
      <>
        <NumberText {...look}>=</NumberText>
        <NumberText {...number} />
        <PinnedText
          scale={(homeSize * HOME_NAME_SHARE) / FONT_SIZES.body}
          tone="on-accent"
          isStrong>
          {homeName}
        </PinnedText>
      </>
    );
  }

  return <View className="flex-row items-center gap-1 self-end pe-2">{words()}</View>;
}
