import type { ActionsButtonProps } from './props';

/** On a phone the row itself offers its actions to screen readers. */
export const ActionsButton = (_props: ActionsButtonProps) => null;
