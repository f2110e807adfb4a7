import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderForm } from './reminder-form';
import { usePet } from '@/services/pets';
import { useAddReminder } from '@/services/reminders';

export function NewReminderScreen(): ReactElement {
  const { t } = useTranslation();
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const pet = usePet(petId).data;
  return <ReminderForm title={t('reminders.add')} petName={pet?.name} save={useAddReminder(petId)} />;
}
