import { configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { premiumSlice } from './premiumSlice';
import { scanSlice } from './scanSlice';

export const createStore = () =>
  configureStore({
    reducer: { live: scanSlice.reducer, premium: premiumSlice.reducer },
    // These development checks would walk a thousand hosts four times a second.
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  });

export const useAppSelector = useSelector.withTypes<ReturnType<ReturnType<typeof createStore>['getState']>>();
