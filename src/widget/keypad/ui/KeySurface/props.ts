import type { ReactNode } from 'react';

export interface KeySurfaceProps {
  actsOn: 'landing' | 'release';
  onAct: () => void;
  label: string;
  isDisabled: boolean;
  className: string;
  fillClassName: string;
  testID: string;
  children: ReactNode;
}
