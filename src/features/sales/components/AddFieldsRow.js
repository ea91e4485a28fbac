import { LinkButton } from '../../../ui/controls/Button';

/** A card's last row, which shows the hidden fields of `useOptionalFields`. */
export function AddFieldsRow({ hiddenLabels, showAll }) {
  const title = `+ ${hiddenLabels.join(' · ')}`;
  return <LinkButton title={title} className="px-4 py-3" onPress={showAll} />;
}
