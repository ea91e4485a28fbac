import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { createSubmitHandler } from '../../lib/formRules';
import { isSameValue } from '../../lib/mergeEdits';
import { Button } from '../controls/Button';
import { ConflictNotice } from './EditorNotices';
import { FieldError } from './Field';
import { Sheet } from '../overlays/Sheet';
import { confirmDiscard } from './useUnsavedChangesGuard';

/**
 * A sheet with a form of its own, which starts from `createValues()` each time it opens.
 * `children` is a function of that form. The sheet closes once `onSubmit` has succeeded.
 *
 * A sheet that replaces stored values passes `fetchValues`, which resolves to the server's, and
 * `mergeValues(base, edited, latest)`. A change made elsewhere is then shown before it is saved.
 */
export function FormSheet({
  createValues,
  fetchValues,
  mergeValues,
  submitLabel,
  isWrite = false,
  onSubmit,
  onClose,
  children,
  ...props
}) {
  const form = useForm();
  const { errors, isDirty, isSubmitting } = form.formState;
  const [hasConflict, setHasConflict] = useState(false);
  const resetForm = useEffectEvent(() => form.reset(createValues()));
  useEffect(() => {
    if (props.visible) resetForm();
  }, [props.visible]);

  /** @returns {Promise<boolean>} False if the form now has changes from the server. */
  async function verifyValues(values) {
    const [base, latest] = [form.formState.defaultValues, await fetchValues()];
    if (isSameValue(base, latest)) return true;
    const merged = mergeValues(base, values, latest);
    if (isSameValue(merged, values)) return true;
    form.reset(latest);
    form.reset(merged, { keepDefaultValues: true });
    setHasConflict(true);
    return false;
  }

  function closeSheet() {
    setHasConflict(false);
    onClose();
  }

  const submitForm = createSubmitHandler(form, async (values) => {
    if (fetchValues && !(await verifyValues(values))) return;
    await onSubmit(values);
    closeSheet();
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) closeSheet();
  }

  return (
    <Sheet
      {...props}
      onClose={requestClose}
      footer={
        <>
          <FieldError message={errors.root?.message} />
          <Button
            title={submitLabel}
            isWrite={isWrite}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {hasConflict ? <ConflictNotice /> : null}
      {children(form)}
    </Sheet>
  );
}
