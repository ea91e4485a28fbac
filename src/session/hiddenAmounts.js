import { useStoredChoice } from './search';

const MASK = '••••';

/** Whether Home hides its amounts, as when a client is looking. */
export function useHiddenAmounts() {
  const [isHidden, setIsHidden] = useStoredChoice('home:areAmountsHidden', false);
  return {
    isHidden,
    toggleAmounts: () => setIsHidden(!isHidden),
    maskAmount: (text) => (isHidden ? MASK : text),
  };
}
