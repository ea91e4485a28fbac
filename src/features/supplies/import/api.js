import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { ApiError } from '../../../api/ApiError';
import { invalidateAfter } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { postFile } from '../../../files/uploads';
import { i18n } from '../../../i18n/i18n';
import { DEVICE_LOCALE } from '../../../lib/region';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

const MAX_IMPORT_SIZE = 5 * 1024 * 1024;

// A result belongs to one visit of the screen: the file and her supplies can change between visits.
const QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 };

async function postImportFile(path, { file, mapping }, { dryRun, ...options }) {
  if (file.size > MAX_IMPORT_SIZE) {
    const message = i18n.t('supplyImport:tooLarge');
    throw new ApiError({ code: 'too_large', message, status: 413 });
  }
  return postFile(path, file, {
    params: { dryRun, locale: DEVICE_LOCALE },
    fields: { mapping: JSON.stringify(mapping) },
    ...options,
  });
}

/** The `ImportLayout` of `source`, which is {file, mapping}. Disabled while `file` is null. */
export function useImportLayout(source) {
  return useQuery({
    queryKey: queryKeys.import.layout(source.file?.uri, source.mapping),
    queryFn: ({ signal }) => postImportFile('/supplies/import/layout', source, { signal }),
    enabled: source.file !== null,
    placeholderData: (layout, query) =>
      query?.queryKey.includes(source.file?.uri) ? keepPreviousData(layout) : undefined,
    ...QUERY_OPTIONS,
  });
}

/** The `ImportReport` of a dry run. */
export function useImportPreview(source) {
  return useQuery({
    queryKey: queryKeys.import.preview(source.file.uri, source.mapping),
    queryFn: ({ signal }) => postImportFile('/supplies/import', source, { dryRun: true, signal }),
    ...QUERY_OPTIONS,
  });
}

/** @returns {Promise<Schemas['ImportReport']>} */
export async function importSupplies(source, { signal, onProgress }) {
  try {
    return await postImportFile('/supplies/import', source, { dryRun: false, signal, onProgress });
  } finally {
    // A cancelled request or a lost response can follow the server's commit.
    invalidateAfter('supply');
  }
}
