import { create } from 'zustand';
import { standardTheme, type Theme } from '@theme';

/** The theme in force. Components read it through `useTheme`. */
export const useChosenTheme = create<{ theme: Theme }>(() => ({ theme: standardTheme }));
