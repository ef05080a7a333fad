import { createContext, use } from 'react';
import { lightPalette } from './colors';

export const PaletteContext = createContext(lightPalette);

export const usePalette = () => use(PaletteContext);
