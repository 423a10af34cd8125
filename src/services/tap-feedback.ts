import type { Feedback } from '@/domain/ports/feedback';

import type { SettingsService } from './settings-service';

export type TapOutcome = 'ignored' | 'counted' | 'itemCompleted' | 'setCompleted';

const PULSE_COUNTS = { itemCompleted: 1, setCompleted: 3 };

export class TapFeedback {
  constructor(
    private readonly feedback: Feedback,
    private readonly settings: SettingsService,
  ) {}

  /** Called after the tap has been committed, so feedback always means that it was saved. */
  signalOutcome(outcome: TapOutcome): void {
    if (outcome === 'ignored') return;
    const { tapSound, tapTick, vibration } = this.settings.current.get();
    if (tapSound) this.feedback.playTapSound();
    if (outcome !== 'counted' && vibration) this.feedback.vibrate(PULSE_COUNTS[outcome]);
    else if (tapTick) this.feedback.playTick();
  }
}
