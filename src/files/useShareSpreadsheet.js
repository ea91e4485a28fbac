import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '../adapters/context';
import { shareDownload } from './uploads';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A mutation that downloads the XLSX file at `path` and shares it as `title`.xlsx. */
export function useShareSpreadsheet({ path, title, onError }) {
  const { sharing } = useAdapters();
  return useMutation({
    mutationFn: () => shareDownload(sharing, { path, name: `${title}.xlsx`, mime: XLSX_MIME }),
    onError,
  });
}
