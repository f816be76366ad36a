import type { ComponentProps } from 'react';

import { AppText } from '../../../../components/common/AppText';
import { useBoardLayout } from '../useBoardLayout';

const LINE_HEIGHT_RATIO = 1.2;

interface BoardTextProps extends ComponentProps<typeof AppText> {
  /** The font size at a scale of 1. */
  size: number;
}

/** One line that is sized by the screen, not by the device's text setting. */
export function BoardText({ size, style, ...textProps }: BoardTextProps) {
  const fontSize = size * useBoardLayout().scale;
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      color="textOnPrimary"
      {...textProps}
      style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }, style]}
    />
  );
}
