import { useLingui } from '@lingui/react/macro';

import { useServices } from './services-context';
import { useLocalization } from './use-localization';

const NO_BREAK_SPACE = '\u00A0';

/** Returns a formatter for a time of day, in the interface's digits and the device's hour cycle. */
export function useTimeFormatter(): (minuteOfDay: number) => string {
  const { t } = useLingui();
  const { device } = useServices();
  const { formatNumber } = useLocalization();
  return (minuteOfDay) => {
    const hour = Math.floor(minuteOfDay / 60);
    const minutes = String(minuteOfDay % 60).padStart(2, '0');
    if (device.uses24HourClock())
      return formatNumber(`${String(hour).padStart(2, '0')}:${minutes}`);
    const time = formatNumber(`${hour % 12 || 12}:${minutes}`);
    return (hour < 12 ? t`${time} am` : t`${time} pm`).replace(' ', NO_BREAK_SPACE);
  };
}
