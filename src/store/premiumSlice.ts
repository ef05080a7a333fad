import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PremiumStatus } from '../core/premium/cache';

const initialState: PremiumStatus = { active: false, endsAt: null };

export const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: { changed: (_, { payload }: PayloadAction<PremiumStatus>) => payload },
});
