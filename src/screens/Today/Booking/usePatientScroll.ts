import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  type KeyboardAwareScrollViewRef,
  KeyboardController,
} from 'react-native-keyboard-controller';

import { spacing } from '../../../styles/theme';

/** The search results appear beneath the keyboard, so this closes it and scrolls to them. */
export function usePatientScroll(hasSearchResults: boolean) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const pickerOffsetRef = useRef(0);

  useEffect(() => {
    if (hasSearchResults) {
      KeyboardController.dismiss().then(() =>
        scrollRef.current?.scrollTo({
          y: pickerOffsetRef.current - spacing.sm,
        }),
      );
    }
  }, [hasSearchResults]);

  return {
    scrollRef,
    onPickerLayout({ nativeEvent }: LayoutChangeEvent) {
      pickerOffsetRef.current = nativeEvent.layout.y;
    },
  };
}
