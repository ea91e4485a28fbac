import { usePreventRemove } from 'expo-router/react-navigation';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { goBack } from '../../../lib/navigation';
import { Screen } from '../../../ui/layout/Screen';
import { showErrorToast, showToast } from '../../../ui/overlays/Toast';
import { useSupplyFilters } from '../useSupplyFilters';
import { useImportLayout } from '../import/api';
import { ColumnsStep } from '../import/ColumnsStep';
import { FileStep } from '../import/FileStep';
import { PreviewStep } from '../import/PreviewStep';

const NO_SOURCE = { file: null, mapping: {} };

export function ImportScreen() {
  const { t } = useTranslation('supplyImport');
  const navigation = useNavigation();
  const { pickers } = useAdapters();
  const { clearFilters } = useSupplyFilters();
  const [source, setSource] = useState(NO_SOURCE);
  const [confirmedMapping, setConfirmedMapping] = useState(null);
  const isDoneRef = useRef(false);
  const layout = useImportLayout(source);
  // A failed request for a changed mapping must not return her to the first step.
  const [hasLayout, setHasLayout] = useState(false);
  if (layout.data && !hasLayout) setHasLayout(true);

  function clearFile() {
    setSource(NO_SOURCE);
    setHasLayout(false);
  }

  const showPreviousStep = () => (confirmedMapping ? setConfirmedMapping(null) : clearFile());

  usePreventRemove(hasLayout, ({ data }) =>
    isDoneRef.current ? navigation.dispatch(data.action) : showPreviousStep(),
  );

  async function chooseFile() {
    const file = await pickers.pickDocument().catch(showErrorToast);
    if (file) setSource({ file, mapping: {} });
  }

  function finishImport({ newCount, updatedCount }) {
    isDoneRef.current = true;
    clearFilters();
    showToast(t('done', { count: newCount + updatedCount }));
    goBack('/pricing?tab=supplies');
  }

  function renderStep() {
    if (!hasLayout) return <FileStep query={layout} onChoose={chooseFile} onCancel={clearFile} />;
    if (confirmedMapping) {
      return (
        <PreviewStep
          source={{ ...source, mapping: confirmedMapping }}
          onBack={showPreviousStep}
          onImported={finishImport}
        />
      );
    }
    return (
      <ColumnsStep
        source={source}
        query={layout}
        onChange={(changes) => setSource({ ...source, mapping: { ...source.mapping, ...changes } })}
        onBack={showPreviousStep}
        onContinue={setConfirmedMapping}
      />
    );
  }

  return <Screen>{renderStep()}</Screen>;
}
