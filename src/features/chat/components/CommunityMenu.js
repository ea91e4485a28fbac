import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openWebPage } from '../../../lib/navigation';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { IconButton } from '../../../ui/controls/Button';
import { useIsModerator } from '../../moderation/api';

export function CommunityMenu() {
  const { t } = useTranslation('chat');
  const isModerator = useIsModerator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('actions.more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={t('modules.community')}
        onClose={() => setIsOpen(false)}
        actions={[
          { title: t('saved.title'), icon: Bookmark, onPress: () => router.push('/chat/saved') },
          {
            title: t('moderation:blocked.title'),
            icon: Ban,
            onPress: () => router.push('/moderation/blocked'),
          },
          { title: t('rules.title'), icon: ScrollText, onPress: () => openWebPage('/rules') },
          isModerator && {
            title: t('moderation:title'),
            icon: ShieldCheck,
            onPress: () => router.push('/moderation'),
          },
        ]}
      />
    </>
  );
}
