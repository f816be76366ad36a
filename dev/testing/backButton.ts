import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackPressHandler = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Returns a function that presses Android's Back. As on Android, the newest
 * handler runs first, until one returns true. Call this before the handlers subscribe.
 */
export function mockBackButton() {
  let handlers: BackPressHandler[] = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers = [handler, ...handlers];
      return {
        remove() {
          handlers = handlers.filter(other => other !== handler);
        },
      };
    });

  return function pressBack() {
    act(() => {
      handlers.some(handler =>
        handler({ type: 'hardwareBackPress', timeStamp: 0 }),
      );
    });
  };
}
