import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/content/Card';
import { Sheet } from '../ui/overlays/Sheet';
import { stopPlayback } from './voicePlayback';
import { VoicePlayer } from './VoicePlayer';

/** Plays the upload `voice` outside its chat, until the sheet closes. */
export function VoiceSheet({ voice, onClose }) {
  const { t } = useTranslation();
  useEffect(() => (voice ? () => stopPlayback(voice.id) : undefined), [voice]);
  return (
    <Sheet visible={Boolean(voice)} title={t('voice.title')} onClose={onClose}>
      {voice ? (
        <Card>
          <VoicePlayer playbackKey={voice.id} attachment={voice} />
        </Card>
      ) : null}
    </Sheet>
  );
}
