import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of the record that a form creates. It is stable, so a retry creates no duplicate. */
export function useRecordId() {
  return useState(() => randomUUID())[0];
}
