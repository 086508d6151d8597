import { createAction } from '@reduxjs/toolkit';
import type { ChangeSet } from '../domain/changeSet';

/** The only action that changes stored records. It follows a successful read or transaction. */
export const applyChanges = createAction<ChangeSet>('records/applyChanges');
