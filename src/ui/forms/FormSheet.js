import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { usePendingSource } from '../../api/formSources';
import { createSubmitHandler } from '../../lib/formRules';
import { isSameValue } from '../../lib/mergeEdits';
import { ListSkeleton } from '../content/Skeleton';
import { Button } from '../controls/Button';
import { ConflictNotice } from './EditorNotices';
import { FieldError } from './Field';
import { QueryPlaceholder } from '../layout/QueryView';
import { createLazyOverlay } from '../overlays/lazyOverlay';
import { Sheet } from '../overlays/Sheet';
import { confirmDiscard } from './useUnsavedChangesGuard';

/**
 * A sheet with a form of its own, which starts from `createValues()` each time it opens.
 * `children` is a function of that form. The sheet closes once `onSubmit(values, initialValues)`
 * has succeeded.
 *
 * A sheet that replaces stored values passes `fetchValues`, which resolves to the server's, and
 * `mergeValues(base, edited, latest)`. A change made elsewhere is then shown before it is saved.
 * Any other sheet that writes passes `sourceKey`, the key of the query that it is filled from, and
 * has no form while that query's outdated data is refetched.
 */
export const FormSheet = createLazyOverlay(function FormSheet({
  sourceKey,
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
  const pendingSource = usePendingSource(sourceKey, props.visible);
  const isSourcePending = pendingSource !== null;
  const resetForm = useEffectEvent(() => form.reset(createValues()));
  useEffect(() => {
    if (props.visible) resetForm();
  }, [props.visible, isSourcePending]);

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
    await onSubmit(values, form.formState.defaultValues);
    closeSheet();
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) closeSheet();
  }

  if (isSourcePending) {
    const skeleton = <ListSkeleton rowCount={2} hasPicture={false} />;
    return (
      <Sheet {...props} onClose={onClose}>
        <QueryPlaceholder query={pendingSource} skeleton={skeleton} />
      </Sheet>
    );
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
});
