import { SLOT } from '../slots';
import { romanizeWord } from './romanize';

// The Arabic placeholder for a name. A particle attached to it is still said.
const PLACEHOLDER = 'فُلَان';
const ATTACHED_PARTICLE = new RegExp(`^\\S+(?=${PLACEHOLDER})`);

export function transliterateSlot(slot: string): string {
  return slot.replace(SLOT, (_slot, arabic: string, label: string) => {
    const particle = ATTACHED_PARTICLE.exec(arabic)?.[0];
    return particle ? `${romanizeWord(particle)}-[${label}]` : `[${label}]`;
  });
}
