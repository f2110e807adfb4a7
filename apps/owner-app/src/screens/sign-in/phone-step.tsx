import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema, type CodeSent } from '@pet-clinic/contracts/identity';
import { spacedMobile } from '@pet-clinic/contracts/phone';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SentCode } from './code-step';
import { asksToWait, useWait } from './use-wait';
import { EmergencyButton } from '@/components/clinics/emergency-button';
import { Screen } from '@/components/foundation/screen';
import { PetsPicture } from '@/components/pets/pets-picture';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { FormText } from '@/components/ui/form-text';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { serverNow } from '@/context/server-clock';
import { useServerConfig } from '@/services/config';
import { useRequestCode } from '@/services/session';

interface Props {
  sent: SentCode | undefined;
  onSent: (phone: string, reply: CodeSent) => void;
  /** The number is unchanged and its code is still fresh. */
  onResume: () => void;
}

const withoutCountry = (phone: string): string => spacedMobile(phone).replace(/^\+91 /, '');

export function PhoneStep({ sent, onSent, onResume }: Props): ReactElement {
  const { t } = useTranslation();
  const config = useServerConfig().data;
  const samplePhone = config?.sampleAccountPhone;
  const request = useRequestCode();
  const wait = useWait();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { phone: withoutCountry(sent?.phone ?? '') },
  });

  const send = handleSubmit(({ phone }) => {
    if (phone === sent?.phone && serverNow() < sent.resendAt) onResume();
    else request.mutate(phone, { onSuccess: (reply) => onSent(phone, reply), onError: wait.note });
  });

  return (
    <Screen
      title={t('common.appName')}
      onBack={null}
      footer={
        <Button
          label={t('signIn.sendCode')}
          busy={request.isPending}
          disabled={wait.text !== undefined}
          onPress={send}
        />
      }
    >
      <PetsPicture />
      <View>
        <Text variant="title" heading={2}>
          {t('signIn.title')}
        </Text>
        <Text variant="small" color="muted">
          {t('signIn.pitch')}
        </Text>
      </View>
      <FormText
        control={control}
        name="phone"
        label={t('signIn.phone')}
        hint={t('signIn.phoneHint')}
        problem={wait.text}
        leading={
          <Text variant="strong" color="muted">
            {t('signIn.countryCode')}
          </Text>
        }
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onChangeText={wait.clear}
        onSubmitEditing={() => void send()}
      />
      {!asksToWait(request.error) && <FailureNotice error={request.error} onRetry={send} />}
      {config?.mode === 'demo' && (
        <Notice tint="neutral" title={t('signIn.demo.title')} message={t('signIn.demo.anyNumber')}>
          {samplePhone && (
            <Button
              compact
              variant="outline"
              label={t('signIn.demo.sampleAccount', { phone: withoutCountry(samplePhone) })}
              disabled={request.isPending}
              style={styles.sample}
              onPress={() => {
                setValue('phone', withoutCountry(samplePhone));
                void send();
              }}
            />
          )}
        </Notice>
      )}
      <EmergencyButton />
    </Screen>
  );
}

const styles = StyleSheet.create({ sample: { flex: 1 } });
