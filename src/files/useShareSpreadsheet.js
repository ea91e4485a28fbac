import { useAdapters } from '../adapters/context';
import { useAction } from '../ui/controls/useAction';
import { shareDownload } from './uploads';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** An action that downloads the XLSX file at `path` and shares it as `title`.xlsx. */
export function useShareSpreadsheet({ path, title }) {
  const { sharing } = useAdapters();
  return useAction(() => shareDownload(sharing, { path, name: `${title}.xlsx`, mime: XLSX_MIME }));
}
