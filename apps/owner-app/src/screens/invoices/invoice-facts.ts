import { indiaDate } from '@pet-clinic/contracts/india-time';
import type { Invoice } from '@pet-clinic/contracts/invoices';

import { dateText } from '@/i18n/time-text';

export const SOURCE_ICONS = { visit: 'clinic', order: 'package', membership: 'membership' } as const;
export const STATUS_TINTS = {
  unpaid: 'warning',
  paid: 'success',
  refunded: 'primary',
  void: 'neutral',
} as const;

export const issueDateText = ({ issuedAt }: Invoice): string => dateText(indiaDate(issuedAt));
