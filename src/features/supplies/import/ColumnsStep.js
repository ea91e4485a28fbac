import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../../lib/money';
import { RowGroup } from '../../../ui/content/Card';
import { Notice } from '../../../ui/content/Notice';
import { Section, SectionHeader } from '../../../ui/content/Section';
import { Button } from '../../../ui/controls/Button';
import { Chip } from '../../../ui/controls/Chip';
import { QueryErrorNotice } from '../../../ui/layout/QueryView';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import {
  applyMapping,
  assignMeaning,
  buildSheetMappings,
  groupSheets,
  toggleSheet,
} from './mapping';
import { ColumnList } from './ColumnList';
import { FileOptions } from './FileOptions';
import { ImportRow } from './ImportRow';

function SheetChips({ sheets, onToggle }) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {sheets.map(({ index, name, rowCount, isIncluded }) => (
        <Chip
          key={index}
          role="checkbox"
          aria-checked={isIncluded}
          icon={isIncluded && Check}
          label={name}
          count={isIncluded && formatNumber(rowCount)}
          isSelected={isIncluded}
          onPress={() => onToggle(index)}
        />
      ))}
    </View>
  );
}

/**
 * `query` holds the `ImportLayout`. `onChange` receives the changed fields of the mapping, and
 * `onContinue` the whole mapping as shown.
 */
export function ColumnsStep({ source: { file, mapping }, query, onChange, onBack, onContinue }) {
  const { t } = useTranslation('supplyImport');
  const { isText, firstRow, problem, warning, sheets: layoutSheets = [] } = query.data ?? {};
  const sheets = applyMapping(layoutSheets, mapping);
  const groups = groupSheets(sheets);
  const rowCount = groups.flat().reduce((total, sheet) => total + sheet.rowCount, 0);
  const changeSheets = (changedSheets) => onChange({ sheets: buildSheetMappings(changedSheets) });

  return (
    <>
      <ScreenHeader hasBack onBack={onBack} overline={file.name} title={t('checkTitle')} />
      <ScreenScroll>
        <QueryErrorNotice query={query} />
        {problem || warning ? <Notice tone="warning" message={problem ?? warning} /> : null}
        {sheets.length > 1 ? (
          <SheetChips
            sheets={sheets}
            onToggle={(index) => changeSheets(toggleSheet(sheets, index))}
          />
        ) : null}
        {groups.map((group) => (
          <View key={group[0].index}>
            {groups.length > 1 ? (
              <SectionHeader title={group.map(({ name }) => name).join(' · ')} />
            ) : null}
            <ColumnList
              columns={group[0].columns}
              onChange={(columnIndex, meaning) =>
                changeSheets(assignMeaning(sheets, { group, columnIndex, meaning }))
              }
            />
          </View>
        ))}
        {firstRow ? (
          <Section title={t('firstRow')}>
            <RowGroup>
              <ImportRow row={firstRow} />
            </RowGroup>
          </Section>
        ) : null}
        <Section title={t('optionsTitle')}>
          <FileOptions mapping={mapping} isText={isText} onChange={onChange} />
        </Section>
      </ScreenScroll>
      <Footer>
        <Button
          title={t('preview', { count: rowCount, total: formatNumber(rowCount) })}
          isWrite
          disabled={Boolean(problem) || rowCount === 0}
          isLoading={query.isFetching}
          onPress={() => onContinue({ ...mapping, sheets: buildSheetMappings(sheets) })}
          className="flex-1"
        />
      </Footer>
    </>
  );
}
