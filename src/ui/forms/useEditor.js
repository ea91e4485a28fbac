import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { isRestoredData } from '../../api/persistence';
import { setSubmitError } from '../../lib/formRules';
import { isSameValue, mergeEdits, pickChanges } from '../../lib/mergeEdits';
import { useRecordId } from '../../lib/useRecordId';
import { useAction } from '../controls/useAction';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * How one kind of record is edited. It also takes the options of `mergeEdits`.
 * @typedef {object} Resource
 * @property {(record: object) => object} buildValues The form's values.
 * @property {(values: object) => object} buildBody The request's fields.
 * @property {(id: string, changes: object) => Promise<object>} update
 * @property {(body: object) => Promise<object>} [create] Absent if the record always exists.
 * @property {(id: string) => Promise<object>} [fetch] Needed if the record has a `version`.
 */

/**
 * The form of `record`, which has no `id` while it is new. A newer `record` is merged under the
 * edits, and so is the one that made a save stale.
 * @param {Resource} resource
 */
export function useEditor(resource, record, formOptions) {
  const newId = useRecordId();
  const form = useForm({ defaultValues: resource.buildValues(record), ...formOptions });
  const { isDirty, errors } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);
  // The record that the edits apply to.
  const baseRef = useRef(record);
  const [storedId, setStoredId] = useState(record.id);
  const [hasConflict, setHasConflict] = useState(false);

  function rebaseForm(latest, baseValues = resource.buildValues(baseRef.current)) {
    const latestValues = resource.buildValues(latest);
    const values = mergeEdits(baseValues, form.getValues(), latestValues, resource);
    baseRef.current = latest;
    setStoredId(latest.id);
    // Only the changed fields are written, so that the one being typed in keeps its focus.
    for (const [name, value] of Object.entries(values)) {
      if (!isSameValue(value, form.getValues(name))) form.setValue(name, value);
    }
    form.reset(latestValues, { keepValues: true, keepErrors: true, keepIsSubmitted: true });
  }

  const receiveRecord = useEffectEvent(() => {
    const [version, baseVersion] = [record.version ?? 0, baseRef.current.version ?? 0];
    if (record === baseRef.current || version < baseVersion) return;
    if (version > baseVersion && isDirty) setHasConflict(true);
    rebaseForm(record);
  });
  const recordSignature = JSON.stringify([record.version, resource.buildValues(record)]);
  useEffect(() => receiveRecord(), [recordSignature]);

  function sendValues(values) {
    const base = baseRef.current;
    const body = resource.buildBody(values);
    if (resource.create && !base.id) return resource.create({ ...body, id: newId });
    const baseBody = resource.buildBody(resource.buildValues(base));
    const changes = pickChanges(baseBody, body, resource.fieldGroups);
    return resource.update(base.id, { ...changes, version: base.version });
  }

  /** @returns {Promise<object>} The stored record. */
  async function save(values) {
    try {
      const saved = await sendValues(values);
      rebaseForm(saved, values);
      setHasConflict(false);
      return saved;
    } catch (error) {
      if (error.code === 'stale') {
        rebaseForm(await resource.fetch(baseRef.current.id ?? newId));
        setHasConflict(true);
      }
      throw error;
    }
  }

  /** A record that was restored from the device may be days old. @returns {Promise<boolean>} */
  async function verifyRecord() {
    if (!resource.fetch || !isRestoredData(record)) return true;
    const latest = await resource.fetch(record.id);
    if (latest.version === baseRef.current.version) return true;
    rebaseForm(latest);
    setHasConflict(true);
    return false;
  }

  function showError(error) {
    // Invalid fields, which reject with a plain object, and a conflict are already on screen.
    if (error instanceof Error && error.code !== 'stale') setSubmitError(form, error);
  }

  const submission = useAction(
    async ({ perform }) => {
      form.clearErrors();
      if (!(await verifyRecord())) return;
      await perform(await new Promise((resolve, reject) => form.handleSubmit(resolve, reject)()));
    },
    { onError: showError },
  );

  /** The props of a button, identified by `name`, that validates and calls `perform(values)`. */
  function getSubmitProps(name, perform) {
    return {
      isWrite: true,
      isLoading: submission.runningArgument?.name === name,
      onPress: () => submission.run({ name, perform }),
    };
  }

  return { form, errors, isDirty, storedId, hasConflict, save, getSubmitProps, allowLeaving };
}
