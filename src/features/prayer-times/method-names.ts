import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { CalculationMethod } from '@/domain/prayer/prayer-settings';

export const METHOD_NAMES: Readonly<Record<CalculationMethod, MessageDescriptor>> = {
  MuslimWorldLeague: msg`Muslim World League`,
  UmmAlQura: msg`Umm al-Qura, Makkah`,
  Egyptian: msg`Egyptian General Authority of Survey`,
  Karachi: msg`University of Islamic Sciences, Karachi`,
  NorthAmerica: msg`Islamic Society of North America`,
  MoonsightingCommittee: msg`Moonsighting Committee`,
  Dubai: msg`United Arab Emirates`,
  Kuwait: msg`Kuwait`,
  Qatar: msg`Qatar`,
  Singapore: msg`Singapore, Malaysia and Indonesia`,
  Turkey: msg`Diyanet, Türkiye`,
  Tehran: msg`Institute of Geophysics, Tehran`,
};
