import { MAX_NOTES_LENGTH } from '@pet-clinic/contracts/visits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingDraft } from './booking-draft';
import { FieldFrame } from '@/components/ui/field-frame';
import { TextBox } from '@/components/ui/text-box';

export function NotesField({ petId }: { petId: string }): ReactElement {
  const { t } = useTranslation();
  const notes = useBookingDraft((draft) => draft.notesByPet[petId] ?? '');
  const write = (typed: string): void =>
    useBookingDraft.setState(({ notesByPet }) => ({ notesByPet: { ...notesByPet, [petId]: typed } }));
  return (
    <FieldFrame
      label={t('booking.review.notes')}
      hint={notes && t('booking.review.notesCount', { count: notes.length, max: MAX_NOTES_LENGTH })}
    >
      <TextBox
        multiline
        label={t('booking.review.notes')}
        placeholder={t('booking.review.notesExample')}
        maxLength={MAX_NOTES_LENGTH}
        value={notes}
        onChangeText={write}
      />
    </FieldFrame>
  );
}
