import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';

/** Returns [value, setValue] for one field of the stored settings. */
export function useSetting(field) {
  const { settings } = useServices();
  const value = useObservable(settings, snapshot => snapshot[field]);
  return [value, nextValue => settings.updateSettings({ [field]: nextValue })];
}
