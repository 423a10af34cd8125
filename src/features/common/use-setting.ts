import { useCallback } from 'react';

import type { Settings } from '@/domain/settings/settings';

import { useServices } from './services-context';
import { useSelector } from './use-observable';
import { useSaveFailureHandler } from './use-save-failure-handler';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useSelector(useServices().settings.current, (settings) => settings[name]);
}

export function useSettingsUpdater(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  const handleSaveFailure = useSaveFailureHandler();
  return useCallback(
    (changes) => void settings.updateSettings(changes).catch(handleSaveFailure),
    [settings, handleSaveFailure],
  );
}
