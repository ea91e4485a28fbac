import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { BaseModal } from './BaseModal';
import { Button } from '../controls/Button';
import { waitUntilModalsClosed } from './modalStack';
import { Text } from '../content/Text';
import { TouchShield } from './TouchShield';

const useDialogStore = create(() => ({ dialog: null }));

/**
 * Ask a question. `cancelLabel: null` leaves one button, for an explanation.
 * @param {{title: string, message?: string, confirmLabel: string, cancelLabel?: string | null, isDestructive?: boolean}} options
 * @returns {Promise<boolean>} Whether the member confirmed.
 */
export async function confirmAction(options) {
  await waitUntilModalsClosed();
  useDialogStore.getState().dialog?.resolve(false);
  const isConfirmed = await new Promise((resolve) => {
    useDialogStore.setState({ dialog: { ...options, resolve } });
  });
  await waitUntilModalsClosed();
  return isConfirmed;
}

function answerDialog(isConfirmed) {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

/** Close the open dialog, if any, as not confirmed. */
export function dismissDialog() {
  answerDialog(false);
}

export function DialogHost() {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);
  return (
    <BaseModal visible={dialog !== null} label={dialog?.title} onClose={() => answerDialog(false)}>
      {dialog ? (
        <View className="flex-1 items-center justify-center bg-scrim px-6 py-16">
          <View className="w-full max-w-sm shrink gap-2 rounded-sheet border border-muted bg-background p-5 pt-6">
            <ScrollView className="mb-3 grow-0" contentContainerClassName="gap-2 px-1">
              <Text variant="heading" role="heading">
                {dialog.title}
              </Text>
              {dialog.message ? <Text className="text-secondary">{dialog.message}</Text> : null}
            </ScrollView>
            <Button
              title={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'danger' : 'primary'}
              onPress={() => answerDialog(true)}
            />
            {dialog.cancelLabel === null ? null : (
              <Button
                title={dialog.cancelLabel ?? t('actions.cancel')}
                variant="plain"
                className="-mb-2"
                onPress={() => answerDialog(false)}
              />
            )}
          </View>
        </View>
      ) : null}
      <TouchShield />
    </BaseModal>
  );
}
