import { useRef, useState } from 'react';

import { ApiError } from '../lib/errors';

type CreationSteps<Input, Item> = {
  /** The records that exist when the form opens. */
  existingRecords: Item[];
  fetchRecords: () => Promise<Item[]>;
  isCreatedFrom: (record: Item, input: Input) => boolean;
  createRecord: (input: Input) => Promise<Item>;
  /** Applies `input` to the record that the server created from `storedInput`. */
  updateRecord: (record: Item, input: Input, storedInput: Input) => Promise<Item>;
};

/**
 * Makes a creation safe to retry. An attempt without a response may have been stored, so the next
 * attempt looks for that record and updates it instead of creating a duplicate.
 */
export function useRecoverableCreation<Input, Item extends { id: string }>(
  steps: CreationSteps<Input, Item>,
): (input: Input) => Promise<Item> {
  const [existingIds] = useState(() => new Set(steps.existingRecords.map(({ id }) => id)));
  const unconfirmedInputRef = useRef<Input | null>(null);

  return async (input) => {
    const unconfirmedInput = unconfirmedInputRef.current;
    if (unconfirmedInput) {
      const storedRecord = (await steps.fetchRecords()).find(
        (record) => !existingIds.has(record.id) && steps.isCreatedFrom(record, unconfirmedInput),
      );
      if (storedRecord) return steps.updateRecord(storedRecord, input, unconfirmedInput);
    }
    try {
      return await steps.createRecord(input);
    } catch (error) {
      const isRejection = error instanceof ApiError && error.kind === 'rejected';
      if (!isRejection) unconfirmedInputRef.current = input;
      throw error;
    }
  };
}
