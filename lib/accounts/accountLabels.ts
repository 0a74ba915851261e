import type { AccountType } from '@/domain/accounts/accountSchemas';

export const ACCOUNT_TYPE_LABELS: Record<AccountType, string> = {
  personal: 'Personal',
  photographer: 'Photographer',
  model: 'Model',
  journalist: 'Journalist',
  artist: 'Artist',
  business: 'Business',
};
