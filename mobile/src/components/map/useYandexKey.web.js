import { useServerSettings } from '../../data/hooks/useServerSettings.js';

export const useYandexKey = () => useServerSettings()?.browserMapKey ?? null;
