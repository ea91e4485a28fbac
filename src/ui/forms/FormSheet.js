import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

import { createSubmitHandler } from '../../lib/formRules';
import { Button } from '../controls/Button';
import { FieldError } from './Field';
import { Sheet } from '../overlays/Sheet';
import { confirmDiscard } from './useUnsavedChangesGuard';

/**
 * A sheet with a form of its own, which starts from `createValues()` each time it opens.
 * `children` is a function of that form. The sheet closes once `onSubmit` has succeeded.
 */
export function FormSheet({
  createValues,
  submitLabel,
  isWrite = false,
  onSubmit,
  onClose,
  children,
  ...props
}) {
  const form = useForm();
  const { errors, isDirty, isSubmitting } = form.formState;
  const resetForm = useEffectEvent(() => form.reset(createValues()));
  useEffect(() => {
    if (props.visible) resetForm();
  }, [props.visible]);

  const submitForm = createSubmitHandler(form, async (values) => {
    await onSubmit(values);
    onClose();
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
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
      {children(form)}
    </Sheet>
  );
}
