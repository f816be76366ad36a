import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { CodeInput } from '../../../components/common/CodeInput';
import { Field } from '../../../components/common/Field';
import { Notice } from '../../../components/common/Notice';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useOpenWaitingRoomMutation } from '../../../services/api';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { switchStage } from '../../../shared/redux/waitingRoomStage';
import { EXIT_PIN_LENGTH } from '../exitPin';

export function OpenWaitingRoomForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [openWaitingRoom] = useOpenWaitingRoomMutation();
  const schema = z.object({
    exitPin: z
      .string()
      .length(EXIT_PIN_LENGTH, t('queue.waitingRoom.open.incompleteCode')),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { exitPin: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async exitPinRequest => {
      await openWaitingRoom({ exitPinRequest }).unwrap();
      await dispatch(switchStage('waitingRoom'));
    },
  );
  const label = t('queue.waitingRoom.open.codeLabel');

  return (
    <>
      <AppText color="textSecondary">
        {t('queue.waitingRoom.open.message')}
      </AppText>
      <Controller
        control={form.control}
        name="exitPin"
        render={({ field, fieldState }) => (
          <Field label={label} error={fieldState.error?.message}>
            <CodeInput
              label={label}
              length={EXIT_PIN_LENGTH}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Notice message={errorMessage} />
      <Button
        label={t('queue.waitingRoom.open.submit')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
