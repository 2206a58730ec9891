import { useLayoutEffect, useRef } from 'react';
import { AppText, MotionView, useMotion, type Tone } from '~/shared/ui';

const FADE = { from: { opacity: 0.55 }, duration: 120 };

interface FigureProps {
  text: string;
  /** Which currency the number is in. A recycled row shows its new number without a fade. */
  subject: string;
  fontSize: number;
  lineHeight: number;
  tone?: Tone;
  testID?: string;
}

/** A number that is right from the first frame, and fades in when it changes. */
export function Figure({ text, subject, fontSize, lineHeight, ...props }: FigureProps) {
  const motion = useMotion();
  const shown = useRef({ text, subject });

  useLayoutEffect(() => {
    const hasChanged = shown.current.subject === subject && shown.current.text !== text;
    if (hasChanged) motion.current?.moveTo({}, FADE);
    shown.current = { text, subject };
  }, [text, subject, motion]);

  return (
    <MotionView ref={motion}>
      <AppText isStrong allowFontScaling={false} style={{ fontSize, lineHeight }} {...props}>
        {text}
      </AppText>
    </MotionView>
  );
}
