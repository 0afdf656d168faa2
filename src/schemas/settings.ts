import { z } from 'zod/v3';

import { NICKNAME_MAX_LENGTH } from '../../contract/limits';
import { createTextSchema } from './text';

export const COLOR_SCHEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const SPEECH_RATES = ['slow', 'normal', 'fast'] as const;
export const TEXT_SCALE_MAX = 2;

export const settingsSchema = z.object({
  nickname: createTextSchema(NICKNAME_MAX_LENGTH).or(z.literal('')),
  colorScheme: z.enum(COLOR_SCHEME_PREFERENCES),
  isPaletteMuted: z.boolean(),
  isLineSpacingWide: z.boolean(),
  textScale: z.number().min(1).max(TEXT_SCALE_MAX),
  isMotionEnabled: z.boolean(),
  isSoundEnabled: z.boolean(),
  speechRate: z.enum(SPEECH_RATES),
  isVibrationEnabled: z.boolean(),
  /** Vibration at each breathing phase. It also needs `isVibrationEnabled`. */
  isBreathingVibrationEnabled: z.boolean(),
  isReminderEnabled: z.boolean(),
  reminderTime: z.object({
    hour: z.number().int().min(0).max(23),
    minute: z.number().int().min(0).max(59),
  }),
  pushEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SpeechRate = Settings['speechRate'];
export type ReminderTime = Settings['reminderTime'];

export const DEFAULT_SETTINGS: Settings = {
  nickname: '',
  colorScheme: 'system',
  isPaletteMuted: false,
  isLineSpacingWide: false,
  textScale: 1,
  isMotionEnabled: true,
  isSoundEnabled: true,
  speechRate: 'normal',
  isVibrationEnabled: true,
  isBreathingVibrationEnabled: false,
  isReminderEnabled: false,
  reminderTime: { hour: 9, minute: 0 },
  pushEnabled: true,
};
