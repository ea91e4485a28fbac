import { useState } from 'react';
import { useWatch } from 'react-hook-form';

function isFilled(value) {
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}

/**
 * Hides the fields of `labelsByName` until `showAll` is called or they have a value. A field that
 * has been shown stays, so that it does not disappear while it is cleared.
 */
export function useOptionalFields(control, labelsByName) {
  const names = Object.keys(labelsByName);
  const values = useWatch({ control, name: names });
  const [shownNames, setShownNames] = useState([]);
  const isShown = (name) => shownNames.includes(name);

  const filledNames = names.filter((name, index) => isFilled(values[index]) && !isShown(name));
  if (filledNames.length > 0) setShownNames([...shownNames, ...filledNames]);

  return {
    isShown,
    hiddenLabels: names.filter((name) => !isShown(name)).map((name) => labelsByName[name]),
    showAll: () => setShownNames(names),
  };
}
