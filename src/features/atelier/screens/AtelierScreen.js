import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useAtelier } from '../api';
import { AtelierForm } from '../components/AtelierForm';

export function AtelierScreen() {
  const { t } = useTranslation('atelier');
  const query = useAtelier();
  return (
    <Screen>
      <ScreenHeader overline={t('overline')} title={t('title')} hasBack />
      <QueryView query={query}>{(atelier) => <AtelierForm atelier={atelier} />}</QueryView>
    </Screen>
  );
}
