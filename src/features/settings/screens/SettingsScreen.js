import Constants from 'expo-constants';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import Coins from 'lucide-react-native/icons/coins';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { openWebPage } from '../../../lib/navigation';
import { useHasModule, useMember } from '../../../session/store';
import { Avatar } from '../../../ui/content/Avatar';
import { RowGroup } from '../../../ui/content/Card';
import { Row } from '../../../ui/content/Row';
import { Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { NotificationSwitches } from '../../notifications/components/NotificationSwitches';
import { LanguageRow } from '../components/LanguageRow';
import { PrivacyRows } from '../components/PrivacyRows';
import { SettingsRow } from '../components/SettingsRow';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { displayName, username, avatarUrl, plan, paidUntil, role } = useMember();
  const hasPricing = useHasModule('pricing');

  return (
    <Screen>
      <ScreenHeader hasBack overline={t('account')} title={t('title')} />
      <ScreenScroll>
        <RowGroup>
          <Row
            leading={<Avatar name={displayName} url={avatarUrl} tone="solid" />}
            title={displayName}
            subtitle={t('identity', { username, plan: plan.name })}
            hasChevron
            onPress={() => router.push('/settings/profile')}
          >
            {paidUntil ? (
              <Text variant="small">{t('paidUntil', { date: formatDate(paidUntil) })}</Text>
            ) : null}
          </Row>
        </RowGroup>
        <Section title={t('sections.notifications')}>
          <NotificationSwitches />
        </Section>
        <Section title={t('sections.atelier')}>
          <RowGroup>
            <SettingsRow
              icon={Store}
              title={t('rows.atelier')}
              onPress={() => router.push('/settings/atelier')}
            />
            {hasPricing ? (
              <SettingsRow
                icon={Calculator}
                title={t('rows.pricing')}
                onPress={() => router.push('/settings/pricing')}
              />
            ) : null}
            <SettingsRow
              icon={Coins}
              title={t('region.title')}
              onPress={() => router.push('/settings/region')}
            />
            <LanguageRow />
          </RowGroup>
        </Section>
        <Section title={t('sections.privacy')}>
          <PrivacyRows />
        </Section>
        <Section title={t('sections.about')}>
          <RowGroup>
            {role === 'admin' ? (
              <SettingsRow
                icon={LayoutDashboard}
                title={t('rows.backOffice')}
                onPress={() => openWebPage('/admin')}
              />
            ) : null}
            <SettingsRow
              icon={BadgeCheck}
              title={t('rows.membership')}
              onPress={() => openWebPage('/membership')}
            />
            <SettingsRow
              icon={BookOpen}
              title={t('rows.rules')}
              onPress={() => openWebPage('/rules')}
            />
            <SettingsRow
              icon={ShieldCheck}
              title={t('rows.privacy')}
              onPress={() => openWebPage('/privacy')}
            />
          </RowGroup>
        </Section>
        <Text variant="caption" className="pt-2 text-center">
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
