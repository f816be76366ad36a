import { type PropsWithChildren, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmationContext,
  type ConfirmationOptions,
  type RequestConfirmation,
} from '../../contexts/ConfirmationContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

interface PendingConfirmation extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

/** Also hosts every sheet, so that sheets can ask for confirmation. */
export function ConfirmationProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    options =>
      new Promise(resolve =>
        setPending(previous => {
          // The caller of a replaced prompt would otherwise wait for ever.
          previous?.resolve(false);
          return { ...options, resolve };
        }),
      ),
    [],
  );

  function submitAnswer(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <SheetHost>
        {children}
        {pending && (
          <Sheet title={pending.title} onClose={() => submitAnswer(false)}>
            <AppText color="textSecondary">{pending.message}</AppText>
            <Button
              label={pending.confirmLabel}
              variant={pending.isDestructive ? 'danger' : 'primary'}
              onPress={() => submitAnswer(true)}
            />
            <Button
              label={pending.cancelLabel ?? t('common.cancel')}
              variant="text"
              onPress={() => submitAnswer(false)}
            />
          </Sheet>
        )}
      </SheetHost>
    </ConfirmationContext>
  );
}
